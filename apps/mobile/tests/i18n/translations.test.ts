import { errorStatuses, fieldErrorCodes } from "@rueda/shared/errors";
import { flattenObject, mapValues, uniq } from "es-toolkit";

import { resources } from "../../src/i18n/resources";
import { findErrorTemplate, translateError } from "../../src/i18n/translateError";

function getPlaceholdersByKey(language) {
  return mapValues(flattenObject(resources[language]), (text) =>
    uniq(String(text).match(/{{.+?}}/g) ?? []).sort()
  );
}

describe.each(["es", "fr", "de", "it", "pt"])("language %s", (language) => {
  test("has the same keys and placeholders as English", () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey("en"));
  });

  test("has no empty text", () => {
    expect(Object.values(flattenObject(resources[language]))).not.toContain("");
  });
});

describe("error text", () => {
  test("exists for every shared and client error code", () => {
    const codes = [...Object.keys(errorStatuses), ...fieldErrorCodes, "OFFLINE", "TIMEOUT"];

    expect(codes.filter((code) => !findErrorTemplate(code, "en"))).toEqual([]);
  });

  test("is defined in one namespace per code", () => {
    const codes = Object.values(resources.en).flatMap((namespace) => Object.keys(namespace.errors ?? {}));

    expect(codes).toEqual(uniq(codes));
  });

  test("formats a detail whose key ends in Cents as money", () => {
    const error = { code: "AMOUNT_ABOVE_BALANCE", details: { outstandingCents: 30_000 } };

    expect(translateError(error, "es")).toBe("Puedes pagar hasta 300,00\u00a0€.");
  });

  test("keeps markup and placeholder syntax in a detail literal", () => {
    const error = { code: "EXTRA_SIZE_INVALID", details: { name: "<b> & $& {{name}}" } };

    expect(translateError(error, "en")).toBe("Choose an available size for <b> & $& {{name}}.");
  });

  test.each([{ code: "CODE_FROM_A_NEWER_SERVER" }, new Error("EACCES"), undefined])(
    "is generic for %p",
    (error) => {
      expect(translateError(error, "en")).toBe("Something went wrong. Try again.");
    }
  );
});
