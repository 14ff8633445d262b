import { matchesName } from "@rueda/shared/rules/nameSearch";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { SheetProps } from "../../hooks/sheets/useSheet";
import type { Option } from "../ui/Option";
import { OptionCard } from "../ui/OptionCard";
import { SearchField } from "../ui/SearchField";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { BottomSheet } from "./BottomSheet";

/** A longer list gets a search field and shows only this many matches. */
const maxVisibleOptionCount = 30;

interface OptionSheetProps<Value> extends SheetProps {
  title: string;
  options: readonly Option<Value>[];
  value?: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}

export function OptionSheet<Value>({
  isVisible,
  onClose,
  title,
  options,
  value,
  onChange
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  if (!isVisible) return null;

  const matches = options
    .filter(({ label, description = "" }) => matchesName(`${label} ${description}`, query))
    .slice(0, maxVisibleOptionCount);

  function closeSheet() {
    setQuery("");
    onClose();
  }

  function selectOption(option: Option<Value>) {
    closeSheet();
    onChange(option.value);
  }

  return (
    <BottomSheet isVisible onClose={closeSheet} title={title}>
      {options.length > maxVisibleOptionCount && (
        <SearchField value={query} onChangeText={setQuery} placeholder={t("actions.search")} />
      )}
      <Stack gap="sm" role="radiogroup">
        {matches.map((option) => (
          <OptionCard
            key={String(option.value)}
            label={option.label}
            description={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
        {matches.length === 0 && <Text color="textMuted">{t("form.noMatches")}</Text>}
      </Stack>
    </BottomSheet>
  );
}
