import { danceRoleTexts, formatQuestionLabel, translateAnswer } from "@rueda/shared/rules/questionTexts";
import { languageSchema } from "@rueda/shared/schemas/fields";
import type { Question } from "@rueda/shared/schemas/questions";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";

export function useQuestionTexts() {
  const language = languageSchema.parse(useTranslation().i18n.language);
  const { formatDate } = useFormatters();

  return {
    roleTexts: danceRoleTexts[language],
    formatLabel: (question: Pick<Question, "preset" | "label">) => formatQuestionLabel(question, language),
    /** Returns an empty string without a `value`. */
    formatAnswer(question: Question, value: string | undefined): string {
      if (!value) return "";
      return question.type === "date" ? formatDate(value) : translateAnswer(question, value, language);
    }
  };
}
