import { mapValues } from "es-toolkit";
import { z } from "zod";

import { i18n } from "./i18n";
import { resources } from "./resources";
import { getFormatters } from "./useFormatters";

const codedErrorSchema = z.object({
  code: z.string(),
  details: z.record(z.string(), z.unknown()).catch({})
});

/** Returns the text for `code` from the first namespace whose `errors` object defines it. */
export function findErrorTemplate(code: string, language: string): string | undefined {
  return Object.keys(resources.en)
    .map((namespace): unknown => i18n.getResource(language, namespace, `errors.${code}`))
    .find((template) => typeof template === "string");
}

/** A text for `<code>_<details.reason>` takes precedence over the one for `code`. */
function findSpecificTemplate({ code, details }: z.infer<typeof codedErrorSchema>, language: string) {
  return findErrorTemplate(`${code}_${details.reason}`, language) ?? findErrorTemplate(code, language);
}

/**
 * Translates an error of the shape `{ code, details? }`; any other value gets the generic text.
 * `details` supplies the placeholders, and values whose key ends in `Cents` are formatted as money.
 */
export function translateError(error: unknown, language: string): string {
  const codedError = codedErrorSchema.safeParse(error).data;
  const template = codedError && findSpecificTemplate(codedError, language);
  if (!codedError || !template) return i18n.t("unknown", { ns: "errors", lng: language });

  const values = mapValues(codedError.details, (value, key) =>
    key.endsWith("Cents") && typeof value === "number" ? getFormatters(language).formatMoney(value) : value
  );
  return i18n.services.interpolator.interpolate(template, values, language, {});
}
