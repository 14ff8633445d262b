import type { EventDetail } from "@rueda/shared/schemas/events";
import { questionPresets, type QuestionPreset } from "@rueda/shared/schemas/questions";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { useCreateQuestionMutation } from "../../api/questionsApi";
import { FieldLayout } from "../../components/forms/FieldLayout";
import { Chip } from "../../components/ui/Chip";
import { Row } from "../../components/ui/Row";
import { useQuestionTexts } from "../../hooks/questions/useQuestionTexts";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";

function PresetChip({ eventId, preset }: { eventId: string; preset: QuestionPreset }) {
  const { t } = useTranslation("questions");
  const { showError } = useToast();
  const [createQuestion, { isLoading }] = useCreateQuestionMutation();
  const label = useQuestionTexts().formatLabel({ preset, label: "" });
  const id = useRequestId();

  return (
    <Chip
      label={label}
      accessibilityLabel={t("editor.addPreset", { label })}
      icon={Plus}
      isDisabled={isLoading}
      onPress={() => createQuestion({ id, eventId, preset }).unwrap().catch(showError)}
    />
  );
}

export function PresetChips({ event }: { event: EventDetail }) {
  const { t } = useTranslation("questions");
  const presets = questionPresets.filter((preset) =>
    event.questions.every((question) => question.preset !== preset)
  );
  if (presets.length === 0) return null;

  return (
    <FieldLayout label={t("editor.presets")} hint={t("editor.presetHint")}>
      <Row gap="sm" wrap style={{ rowGap: 0 }}>
        {presets.map((preset) => (
          <PresetChip key={preset} eventId={event.id} preset={preset} />
        ))}
      </Row>
    </FieldLayout>
  );
}
