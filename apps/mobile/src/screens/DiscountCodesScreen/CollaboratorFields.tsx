import type { EventDetail } from "@rueda/shared/schemas/events";
import { useEffect } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IntegerField } from "../../components/forms/IntegerField";
import { SelectField } from "../../components/forms/SelectField";
import type { CodeControl } from "./codeFormSchema";

interface CollaboratorFieldsProps {
  control: CodeControl;
  collaborators: EventDetail["collaborators"];
}

export function CollaboratorFields({ control, collaborators }: CollaboratorFieldsProps) {
  const { t } = useTranslation("codes");
  const hasCollaborator = useWatch({ control, name: "collaboratorId" }) !== null;
  const { onChange: setCommissionPercent } = useController({ control, name: "commissionPercent" }).field;

  // A hidden commission must neither be saved nor fail the validation.
  useEffect(() => {
    if (!hasCollaborator) setCommissionPercent(null);
  }, [hasCollaborator, setCommissionPercent]);

  if (collaborators.length === 0) return null;

  return (
    <>
      <SelectField
        control={control}
        name="collaboratorId"
        label={t("form.collaborator")}
        hint={t("form.collaboratorHint")}
        options={[
          { value: null, label: t("form.nobody") },
          ...collaborators.map(({ id, name }) => ({ value: id, label: name }))
        ]}
      />
      {hasCollaborator && (
        <IntegerField
          control={control}
          name="commissionPercent"
          label={t("form.commission")}
          hint={t("form.commissionHint")}
          isOptional
        />
      )}
    </>
  );
}
