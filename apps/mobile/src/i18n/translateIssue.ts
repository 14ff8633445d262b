import type { z } from "zod";

import { i18n } from "./i18n";
import { findErrorTemplate, translateError } from "./translateError";
import { getFormatters } from "./useFormatters";

type Issue = z.core.$ZodIssue;

function isEmptyInput({ input }: Issue) {
  return input === undefined || input === null || input === "";
}

function formatLimit(issue: Issue, limit: number) {
  const { formatMoney, formatNumber } = getFormatters(i18n.language);
  return String(issue.path.at(-1)).endsWith("Cents") ? formatMoney(limit) : formatNumber(limit);
}

/**
 * Translates a Zod issue, parsed with `reportInput`, into a field error. A custom issue selects its text
 * with `params.code`, and its other `params` supply the placeholders.
 */
export function translateIssue(issue: Issue): string {
  const { t, language } = i18n;

  if (
    issue.code === "custom" &&
    issue.input !== "" &&
    findErrorTemplate(String(issue.params?.code), language)
  ) {
    return translateError({ code: issue.params?.code, details: issue.params }, language);
  }
  if (issue.code === "invalid_value") {
    return issue.values.includes(true) ? t("validation.accept") : t("validation.choose");
  }
  if (isEmptyInput(issue)) return t("validation.required");

  switch (issue.code) {
    case "too_small": {
      const limit = formatLimit(issue, Number(issue.minimum) + (issue.inclusive === false ? 1 : 0));
      return t(issue.origin === "string" ? "validation.minLength" : "validation.min", { limit });
    }
    case "too_big": {
      const limit = formatLimit(issue, Number(issue.maximum) - (issue.inclusive === false ? 1 : 0));
      return t(issue.origin === "string" ? "validation.maxLength" : "validation.max", { limit });
    }
    case "invalid_type":
      return issue.expected === "number" ? t("validation.integer") : t("validation.invalid");
    case "invalid_format":
      return issue.format === "email" ? t("validation.email") : t("validation.invalid");
    default:
      return t("validation.invalid");
  }
}
