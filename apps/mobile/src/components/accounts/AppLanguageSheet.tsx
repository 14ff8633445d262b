import { languages, type Language } from "@rueda/shared/schemas/fields";
import { useTranslation } from "react-i18next";

import type { SheetProps } from "../../hooks/sheets/useSheet";
import { languageNames } from "../../i18n/languageNames";
import { OptionSheet } from "../sheets/OptionSheet";

const languageOptions = languages.map((value) => ({ value, label: languageNames[value] }));

interface AppLanguageSheetProps extends SheetProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function AppLanguageSheet(props: AppLanguageSheetProps) {
  const { t } = useTranslation("profile");
  return <OptionSheet title={t("language")} options={languageOptions} {...props} />;
}
