import type { PersonalChoices } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Stack } from "../ui/Stack";
import { AnswerField } from "./AnswerField";
import { DanceRoleField } from "./DanceRoleField";
import { listPersonalQuestions, pickValidAnswers } from "./personalAnswers";

interface QuestionFieldsProps {
  event: EventDetail;
  choices: PersonalChoices;
  /** `self` needs the role and every required answer, `companion` only the role, and `assisted` nothing. */
  origin: "self" | "companion" | "assisted";
  isErrorVisible?: boolean;
  /** Rendered below the dance role. */
  roleNotice?: ReactNode;
  onChange: (choices: PersonalChoices) => void;
}

/** The dance role and the answers of one person in a new booking. */
export function QuestionFields({
  event,
  choices,
  origin,
  isErrorVisible,
  roleNotice,
  onChange
}: QuestionFieldsProps) {
  const { t } = useTranslation(["questions", "common"]);
  const answers = pickValidAnswers(event, choices);

  return (
    <Stack gap="lg">
      {event.asksDanceRole && (
        <DanceRoleField
          value={choices.danceRole}
          isOptional={origin === "assisted"}
          hint={origin === "self" ? t("form.roleHint") : undefined}
          errorMessage={isErrorVisible && !choices.danceRole ? t("errors.DANCE_ROLE_REQUIRED") : undefined}
          onChange={(danceRole) => onChange({ ...choices, danceRole })}
        />
      )}
      {roleNotice}
      {listPersonalQuestions(event, choices).map((question) => {
        const value = answers[question.id] ?? "";
        const isRequired = question.isRequired && origin === "self";
        return (
          <AnswerField
            key={question.id}
            question={question}
            value={value}
            isOptional={!isRequired}
            errorMessage={
              isErrorVisible && isRequired && !value.trim() ? t("common:validation.required") : undefined
            }
            onChange={(answer) =>
              onChange({ ...choices, answers: { ...choices.answers, [question.id]: answer } })
            }
          />
        );
      })}
    </Stack>
  );
}
