import { languageSchema } from "@rueda/shared/schemas/fields";
import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";

import { AppLanguageSheet } from "../../components/accounts/AppLanguageSheet";
import { Button } from "../../components/ui/Button";
import { useSheet } from "../../hooks/sheets/useSheet";
import { languageNames } from "../../i18n/languageNames";

/** A sign-up stores the chosen language. A sign-in replaces it with the account's. */
export function LanguageButton() {
  const { i18n } = useTranslation();
  const language = languageSchema.parse(i18n.language);
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <Button
        variant="ghost"
        isCompact
        icon={Languages}
        label={languageNames[language]}
        onPress={openSheet}
      />
      <AppLanguageSheet
        value={language}
        onChange={(chosenLanguage) => void i18n.changeLanguage(chosenLanguage)}
        {...sheetProps}
      />
    </>
  );
}
