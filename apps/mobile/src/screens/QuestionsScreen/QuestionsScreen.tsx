import { ANSWER_RETENTION_DAYS, type Question } from "@rueda/shared/schemas/questions";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { Button } from "../../components/ui/Button";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { useQuestionTexts } from "../../hooks/questions/useQuestionTexts";
import { PresetChips } from "./PresetChips";
import { QuestionSheet } from "./QuestionSheet";
import { questionTypeIcons } from "./questionTypeIcons";
import { SettingsSection } from "./SettingsSection";
import { useScopeFormatter } from "./useScopeFormatter";

export function QuestionsScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["questions", "manage"]);
  const { formatLabel } = useQuestionTexts();
  const eventQuery = useGetEventQuery(eventId);
  const formatScope = useScopeFormatter(eventQuery.currentData?.roomOptions ?? []);
  const [sheet, setSheet] = useState<{ question?: Question }>();

  return (
    <Screen
      title={t("manage:tools.questions")}
      subtitle={eventQuery.currentData?.name}
      footer={
        eventQuery.currentData && <Button label={t("editor.add")} icon={Plus} onPress={() => setSheet({})} />
      }
      onRefresh={eventQuery.refetch}
    >
      <QueryView query={eventQuery}>
        {(event) => (
          <>
            <Section
              title={t("editor.questions")}
              description={t("editor.questionsHint", { dayCount: ANSWER_RETENTION_DAYS })}
            >
              {event.questions.length > 0 && (
                <ListGroup>
                  {event.questions.map((question) => (
                    <ListRow
                      key={question.id}
                      icon={questionTypeIcons[question.type]}
                      title={formatLabel(question)}
                      subtitle={formatScope(question)}
                      onPress={() => setSheet({ question })}
                    />
                  ))}
                </ListGroup>
              )}
              <PresetChips event={event} />
            </Section>
            <SettingsSection event={event} />
            {sheet && (
              <QuestionSheet
                event={event}
                question={event.questions.find(({ id }) => id === sheet.question?.id) ?? sheet.question}
                onClose={() => setSheet(undefined)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
