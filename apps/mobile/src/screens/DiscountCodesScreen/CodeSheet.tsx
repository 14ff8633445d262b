import type { DiscountCode } from "@rueda/shared/schemas/discountCodes";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { omit } from "es-toolkit";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  useCreateDiscountCodeMutation,
  useDeleteDiscountCodeMutation,
  useUpdateDiscountCodeMutation
} from "../../api/discountCodeEditorApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { IntegerField } from "../../components/forms/IntegerField";
import { MoneyField } from "../../components/forms/MoneyField";
import { SelectField } from "../../components/forms/SelectField";
import { SwitchField } from "../../components/forms/SwitchField";
import { TextField } from "../../components/forms/TextField";
import { useRequestId } from "../../hooks/useRequestId";
import { discountKinds, type CodeFormValues } from "./codeFormSchema";
import { CollaboratorFields } from "./CollaboratorFields";
import { RestrictionFields } from "./RestrictionFields";
import { useCodeForm } from "./useCodeForm";

interface CodeSheetProps {
  event: EventDetail;
  /** Undefined adds a code. */
  discountCode: DiscountCode | undefined;
  onClose: () => void;
}

export function CodeSheet({ event, discountCode, onClose }: CodeSheetProps) {
  const { t } = useTranslation("codes");
  const requestId = useRequestId();
  const [createCode] = useCreateDiscountCodeMutation();
  const [updateCode] = useUpdateDiscountCodeMutation();
  const [deleteCode] = useDeleteDiscountCodeMutation();
  const { form, saveChanges, sendWithVersion, concurrentChanges } = useCodeForm(event, discountCode);
  const { control } = form;
  const discountKind = useWatch({ control, name: "discountKind" });

  const isUsed = discountCode !== undefined && discountCode.usedCount > 0;
  const deletion = discountCode && {
    label: t("deletion.open"),
    title: t("deletion.title"),
    message: t("deletion.message"),
    onDelete: () =>
      sendWithVersion((precondition) => deleteCode({ ...precondition, id: discountCode.id }).unwrap())
  };

  // An update sends every field, because a change of `discountKind` clears fields that the user did not edit.
  function saveCode(values: CodeFormValues) {
    const fields = omit(values, ["discountKind"]);
    return discountCode
      ? saveChanges(values, ({ expectedVersion }) =>
          updateCode({ ...fields, expectedVersion, id: discountCode.id }).unwrap()
        )
      : createCode({ ...fields, id: requestId, eventId: event.id }).unwrap();
  }

  return (
    <FormSheet
      form={form}
      title={discountCode?.code ?? t("new")}
      subtitle={isUsed ? t("form.editHint") : undefined}
      concurrentChanges={concurrentChanges}
      onSubmit={saveCode}
      deletion={isUsed ? undefined : deletion}
      onClose={onClose}
    >
      {discountCode && <SwitchField control={control} name="isEnabled" label={t("form.isEnabled")} />}
      <TextField
        control={control}
        name="code"
        label={t("form.code")}
        hint={t("form.codeHint")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="discountKind"
        label={t("form.discount")}
        options={discountKinds.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      {discountKind === "percent" && (
        <IntegerField
          control={control}
          name="percent"
          label={t("form.percent")}
          hint={t("form.percentHint")}
        />
      )}
      {discountKind === "amount" && (
        <MoneyField control={control} name="amountCents" label={t("form.amount")} />
      )}
      <CollaboratorFields control={control} collaborators={event.collaborators} />
      <RestrictionFields control={control} roomOptions={event.roomOptions} />
    </FormSheet>
  );
}
