import type { Language } from "@rueda/shared/schemas/fields";

import { de } from "./locales/de";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";
import { it } from "./locales/it";
import { pt } from "./locales/pt";

/** English defines the keys: a key that is missing from another language is a type error here. */
export const resources = { es, en, fr, de, it, pt } satisfies Record<Language, typeof en>;

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}
