import { danceRoles, type DanceRole } from "@rueda/shared/schemas/danceRoles";

import { useQuestionTexts } from "../../hooks/questions/useQuestionTexts";
import { ChoiceField, type ChoiceFieldProps } from "./ChoiceField";

export function DanceRoleField(props: Omit<ChoiceFieldProps<DanceRole>, "label" | "options">) {
  const { roleTexts } = useQuestionTexts();
  const options = danceRoles.map((value) => ({ value, label: roleTexts[value] }));
  return <ChoiceField label={roleTexts.title} options={options} {...props} />;
}
