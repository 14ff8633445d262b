import { languages } from "@rueda/shared/schemas/fields";
import type { TranslationLanguages } from "@rueda/shared/schemas/translations";
import { without } from "es-toolkit";
import { useTranslation } from "react-i18next";

import type { SheetProps } from "../../hooks/sheets/useSheet";
import { languageNames } from "../../i18n/languageNames";
import { OptionSheet } from "../sheets/OptionSheet";

interface SourceLanguageSheetProps extends SheetProps, TranslationLanguages {
  onChange: (languages: TranslationLanguages) => void;
}

/** Corrects the detected language of a text. */
export function SourceLanguageSheet({ source, target, onChange, ...sheetProps }: SourceLanguageSheetProps) {
  const { t } = useTranslation("chat");
  const options = without(languages, target).map((value) => ({ value, label: languageNames[value] }));

  return (
    <OptionSheet
      title={t("translation.sourceTitle")}
      options={options}
      value={source}
      onChange={(newSource) => onChange({ source: newSource, target })}
      {...sheetProps}
    />
  );
}
