import { ANSWER_RETENTION_DAYS } from "@rueda/shared/schemas/questions";
import { useTranslation } from "react-i18next";

import { hasPersonalQuestions, listPersonalQuestions } from "../../components/questions/personalAnswers";
import { QuestionFields } from "../../components/questions/QuestionFields";
import { Section } from "../../components/ui/Section";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { JoinWaitlistButton } from "../../components/waitlist/JoinWaitlistButton";
import { SurplusRoleBanner } from "../../components/waitlist/SurplusRoleBanner";
import { useWaitlistEntry } from "../../hooks/events/useBookableEventQuery";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { findOrderSurplusRole } from "./findDetailsError";
import type { StepProps } from "./StepProps";
import { useOrderAttendees } from "./useOrderAttendees";

interface DetailsStepProps extends StepProps {
  isErrorVisible: boolean;
  onWaitlistJoined: () => void;
}

export function DetailsStep({ event, control, values, isErrorVisible, onWaitlistJoined }: DetailsStepProps) {
  const { t } = useTranslation("questions");
  const { attendees, updateChoices } = useOrderAttendees(control);
  const isWaiting = useWaitlistEntry(event.id) !== undefined;
  const surplusRole = findOrderSurplusRole(event, values);
  useAnnouncement(surplusRole && t(`roles.surplus.${surplusRole}`));

  const roleNotice = surplusRole && (
    <Stack gap="sm">
      <SurplusRoleBanner surplusRole={surplusRole} />
      {surplusRole === values.choices.danceRole && !isWaiting && (
        <JoinWaitlistButton
          roomOptionId={values.choices.roomOptionId}
          danceRole={surplusRole}
          onJoined={onWaitlistJoined}
        />
      )}
    </Stack>
  );

  return attendees
    .filter(({ choices }) => hasPersonalQuestions(event, choices))
    .map(({ name, choices }, index) => {
      const isUser = choices.id === values.choices.id;
      return (
        <Section key={choices.id} title={isUser ? t("form.ownTitle") : t("form.companionTitle", { name })}>
          <QuestionFields
            event={event}
            choices={choices}
            origin={isUser ? "self" : "companion"}
            isErrorVisible={isErrorVisible && !surplusRole}
            roleNotice={index === attendees.length - 1 && roleNotice}
            onChange={updateChoices}
          />
          {listPersonalQuestions(event, choices).length > 0 && (
            <Text variant="caption" color="textMuted">
              {isUser ? t("form.privacy", { dayCount: ANSWER_RETENTION_DAYS }) : t("form.companionHint")}
            </Text>
          )}
        </Section>
      );
    });
}
