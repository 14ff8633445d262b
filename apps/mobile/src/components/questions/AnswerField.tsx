import { listChoiceValues, MAX_ANSWER_DATE, MIN_ANSWER_DATE } from "@rueda/shared/rules/questions";
import { MAX_ANSWER_LENGTH, type Question } from "@rueda/shared/schemas/questions";
import { format } from "date-fns/format";
import { compact, union } from "es-toolkit";
import Calendar from "lucide-react-native/icons/calendar";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useQuestionTexts } from "../../hooks/questions/useQuestionTexts";
import { useNow } from "../../hooks/useNow";
import { FieldLayout } from "../forms/FieldLayout";
import { PickerButton } from "../forms/PickerButton";
import { IconButton } from "../ui/IconButton";
import { Input } from "../ui/Input";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { ChoiceField } from "./ChoiceField";

/** The picker's initial selection, which is closer to most birth dates than today. */
const INITIAL_BIRTH_DATE = "1990-01-01";

interface AnswerFieldProps {
  question: Question;
  /** Empty without an answer. */
  value: string;
  onChange: (value: string) => void;
  isOptional: boolean;
  errorMessage?: string;
}

function DateInput({ question, value, onChange, isOptional, errorMessage }: AnswerFieldProps) {
  const { t } = useTranslation("questions");
  const { DateTimePicker } = useDeviceServices();
  const { formatLabel, formatAnswer } = useQuestionTexts();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = format(useNow(), "yyyy-MM-dd");
  const label = formatLabel(question);
  const isBirthDate = question.preset === "birth_date";

  function confirmDate(date: string) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Row gap="none">
      <Stack flex>
        <PickerButton
          label={label}
          valueText={formatAnswer(question, value) || undefined}
          icon={Calendar}
          hasError={errorMessage !== undefined}
          onPress={() => setIsPickerOpen(true)}
        />
      </Stack>
      {isOptional && value !== "" && (
        <IconButton icon={X} label={t("answers.clear", { label })} onPress={() => onChange("")} />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={value || (isBirthDate ? INITIAL_BIRTH_DATE : today)}
          minimumDate={MIN_ANSWER_DATE}
          maximumDate={isBirthDate ? today : MAX_ANSWER_DATE}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

export function AnswerField(props: AnswerFieldProps) {
  const { question, value, onChange, ...layoutProps } = props;
  const { formatLabel, formatAnswer } = useQuestionTexts();
  const label = formatLabel(question);

  if (question.type === "choice" || question.type === "yes_no") {
    // A stored answer can be a choice that is no longer offered.
    const choices = union(listChoiceValues(question), compact([value]));
    const options = choices.map((choice) => ({ value: choice, label: formatAnswer(question, choice) }));
    return (
      <ChoiceField
        label={label}
        options={options}
        value={value}
        onChange={(choice) => onChange(choice ?? "")}
        {...layoutProps}
      />
    );
  }

  const isIdNumber = question.preset === "id_number";
  return (
    <FieldLayout label={label} {...layoutProps}>
      {question.type === "date" ? (
        <DateInput {...props} />
      ) : (
        <Input
          aria-label={label}
          accessibilityHint={props.errorMessage}
          value={value}
          onChangeText={onChange}
          hasError={props.errorMessage !== undefined}
          maxLength={MAX_ANSWER_LENGTH}
          autoCapitalize={isIdNumber ? "characters" : "sentences"}
          autoComplete="off"
          autoCorrect={!isIdNumber}
        />
      )}
    </FieldLayout>
  );
}
