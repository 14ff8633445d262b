import type { BookingAnswers, Question } from "@rueda/shared/schemas/questions";
import { pick } from "es-toolkit";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useUpdateAnswersMutation } from "../../api/questionsApi";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useQuestionTexts } from "../../hooks/questions/useQuestionTexts";
import { FormSheet } from "../forms/FormSheet";
import { AnswerField } from "./AnswerField";

/** `questions` are those that the user can edit. */
interface AnswersSheetProps extends BookingAnswers {
  bookingId: string;
  canClearRequired: boolean;
  onClose: () => void;
}

export function AnswersSheet({
  bookingId,
  questions,
  answers,
  version,
  canClearRequired,
  onClose
}: AnswersSheetProps) {
  const { t } = useTranslation("questions");
  const { formatLabel, formatAnswer } = useQuestionTexts();
  const [updateAnswers] = useUpdateAnswersMutation();

  function mapQuestionIds<Value>(getValue: (question: Question) => Value): Record<string, Value> {
    return Object.fromEntries(questions.map((question) => [question.id, getValue(question)]));
  }

  // A missing answer does not block the others from being saved.
  const isClearable = ({ id, isRequired }: Question) => canClearRequired || !isRequired || !answers[id];
  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    z.object(
      mapQuestionIds((question) =>
        z
          .string()
          .trim()
          .min(isClearable(question) ? 0 : 1)
      )
    ),
    mapQuestionIds(({ id }) => answers[id] ?? ""),
    {
      version,
      displayValues: Object.fromEntries(
        questions.map((question) => [formatLabel(question), formatAnswer(question, answers[question.id])])
      )
    }
  );

  function saveAnswers(values: Record<string, string>) {
    return saveChanges(values, ({ expectedVersion, ...changes }) =>
      updateAnswers({ bookingId, answers: pick(values, Object.keys(changes)), expectedVersion }).unwrap()
    );
  }

  return (
    <FormSheet
      form={form}
      title={t("answers.title")}
      concurrentChanges={concurrentChanges}
      onSubmit={saveAnswers}
      onClose={onClose}
    >
      {questions.map((question) => (
        <Controller
          key={question.id}
          control={form.control}
          name={question.id}
          render={({ field, fieldState }) => (
            <AnswerField
              question={question}
              value={field.value ?? ""}
              isOptional={!question.isRequired}
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </FormSheet>
  );
}
