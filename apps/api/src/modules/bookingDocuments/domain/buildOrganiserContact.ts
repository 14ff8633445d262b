import { formatPhoneNumber } from "@rueda/shared/rules/phoneNumber";
import type { Event } from "@rueda/shared/schemas/events";
import type { Language } from "@rueda/shared/schemas/fields";

import { emailTexts } from "./emailTexts.ts";

export function buildOrganiserContact({ whatsappNumber }: Event, language: Language) {
  return {
    text: emailTexts[language].contact,
    phone: formatPhoneNumber(whatsappNumber),
    url: `https://wa.me/${whatsappNumber.replace(/\D/g, "")}`
  };
}
