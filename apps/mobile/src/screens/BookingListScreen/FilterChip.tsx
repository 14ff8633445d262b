import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "../../components/sheets/OptionSheet";
import { Chip } from "../../components/ui/Chip";
import type { SingleChoiceProps } from "../../components/ui/Option";
import { useSheet } from "../../hooks/sheets/useSheet";

/** Shows `label` while `value` is undefined, and the selected option's label otherwise. */
export function FilterChip<Value>({
  label,
  options,
  value,
  onChange
}: SingleChoiceProps<Value | undefined> & { label: string }) {
  const { t } = useTranslation("manage");
  const { openSheet, sheetProps } = useSheet();
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        icon={ChevronDown}
        isSelected={value !== undefined}
        onPress={openSheet}
      />
      <OptionSheet
        title={label}
        options={[{ value: undefined, label: t("bookingList.all") }, ...options]}
        value={value}
        onChange={onChange}
        {...sheetProps}
      />
    </>
  );
}
