import { languages, type Language } from "@rueda/shared/schemas/fields";
import { uniq } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import type { SheetProps } from "../../hooks/sheets/useSheet";
import { languageNames } from "../../i18n/languageNames";
import { OptionSheet } from "../sheets/OptionSheet";

interface LanguageSheetProps extends SheetProps {
  value: Language | null;
  onChange: (target: Language) => void;
}

/** Chooses the target of a translation. The user's own language comes first. */
export function LanguageSheet(props: LanguageSheetProps) {
  const { t } = useTranslation("chat");
  const { language } = useCurrentUser();
  const options = uniq([language, ...languages]).map((value) => ({ value, label: languageNames[value] }));

  return <OptionSheet title={t("translation.chooserTitle")} options={options} {...props} />;
}
