import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";
import { Input } from "./Input";

const maxQueryLength = 100;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <Input
      icon={Search}
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={maxQueryLength}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton
            icon={X}
            color="textMuted"
            label={t("actions.clear")}
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
