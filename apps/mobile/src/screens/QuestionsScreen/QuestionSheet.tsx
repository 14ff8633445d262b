import type { EventDetail } from "@rueda/shared/schemas/events";
import { questionTypes, type Question } from "@rueda/shared/schemas/questions";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  useCreateQuestionMutation,
  useDeleteQuestionMutation,
  useUpdateQuestionMutation
} from "../../api/questionsApi";
import { OptionCheckboxes } from "../../components/events/OptionCheckboxes";
import { FieldLayout } from "../../components/forms/FieldLayout";
import { FormSheet } from "../../components/forms/FormSheet";
import { SelectField } from "../../components/forms/SelectField";
import { SwitchField } from "../../components/forms/SwitchField";
import { TextField } from "../../components/forms/TextField";
import { Stack } from "../../components/ui/Stack";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useQuestionTexts } from "../../hooks/questions/useQuestionTexts";
import { useRequestId } from "../../hooks/useRequestId";
import { questionFormSchema, type QuestionFormValues } from "./questionFormSchema";
import { questionTypeIcons } from "./questionTypeIcons";
import { useScopeFormatter } from "./useScopeFormatter";

interface QuestionSheetProps {
  event: EventDetail;
  /** Undefined adds a question. */
  question: Question | undefined;
  onClose: () => void;
}

function useQuestionForm({ roomOptions }: EventDetail, question: Question | undefined) {
  const { t } = useTranslation("questions");
  const formatScope = useScopeFormatter(roomOptions);
  const {
    type = "text",
    label = "",
    choices = [],
    isRequired = false,
    requiresBed = false,
    roomOptionIds = []
  } = question ?? {};

  return useVersionedForm(
    questionFormSchema,
    {
      type: question?.preset ? "preset" : type,
      label,
      choices: choices.join("\n"),
      isRequired,
      requiresBed,
      roomOptionIds
    },
    question && {
      version: question.version,
      displayValues: {
        [t("editor.label")]: label,
        [t("editor.choices")]: choices.join(", "),
        [t("editor.settings")]: formatScope(question)
      }
    }
  );
}

export function QuestionSheet({ event, question, onClose }: QuestionSheetProps) {
  const { t } = useTranslation("questions");
  const { formatLabel } = useQuestionTexts();
  const requestId = useRequestId();
  const [createQuestion] = useCreateQuestionMutation();
  const [updateQuestion] = useUpdateQuestionMutation();
  const [deleteQuestion] = useDeleteQuestionMutation();
  const { form, saveChanges, sendWithVersion, concurrentChanges } = useQuestionForm(event, question);
  const { control } = form;
  const type = useWatch({ control, name: "type" });
  const { field: optionsField } = useController({ control, name: "roomOptionIds" });

  const deletion = question && {
    label: t("editor.delete"),
    title: t("editor.deleteTitle"),
    message: t("editor.deleteMessage"),
    onDelete: () =>
      sendWithVersion((precondition) => deleteQuestion({ ...precondition, id: question.id }).unwrap())
  };

  async function saveQuestion(values: QuestionFormValues) {
    if (question) {
      await saveChanges(values, (changes) => updateQuestion({ ...changes, id: question.id }).unwrap());
    } else if (values.type !== "preset") {
      await createQuestion({ ...values, id: requestId, eventId: event.id }).unwrap();
    }
  }

  return (
    <FormSheet
      form={form}
      title={question?.preset ? formatLabel(question) : t(question ? "editor.edit" : "editor.new")}
      subtitle={question && t(question.preset ? "editor.presetHint" : "editor.editHint")}
      concurrentChanges={concurrentChanges}
      deletion={deletion}
      onSubmit={saveQuestion}
      onClose={onClose}
    >
      {type !== "preset" && <TextField control={control} name="label" label={t("editor.label")} />}
      {!question && (
        <SelectField
          control={control}
          name="type"
          label={t("editor.type")}
          options={questionTypes.map((value) => ({
            value,
            label: t(`types.${value}`),
            icon: questionTypeIcons[value]
          }))}
        />
      )}
      {type === "choice" && (
        <TextField
          control={control}
          name="choices"
          label={t("editor.choices")}
          hint={t("editor.choicesHint")}
          multiline
        />
      )}
      <Stack gap="none">
        <SwitchField control={control} name="isRequired" label={t("editor.required")} />
        <SwitchField control={control} name="requiresBed" label={t("editor.requiresBed")} />
      </Stack>
      <FieldLayout label={t("editor.options")} hint={t("editor.optionsHint")} isOptional>
        <OptionCheckboxes
          roomOptions={event.roomOptions}
          selectedIds={optionsField.value ?? []}
          onChange={optionsField.onChange}
        />
      </FieldLayout>
    </FormSheet>
  );
}
