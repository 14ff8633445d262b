import type { Language } from "@rueda/shared/schemas/fields";

export const photoLabels: Record<Language, string> = {
  es: "Foto",
  en: "Photo",
  fr: "Photo",
  de: "Foto",
  it: "Foto",
  pt: "Foto"
};

export const replyTitles: Record<Language, (senderName: string) => string> = {
  es: (senderName) => `${senderName} te ha respondido`,
  en: (senderName) => `${senderName} replied to you`,
  fr: (senderName) => `${senderName} t’a répondu`,
  de: (senderName) => `${senderName} hat dir geantwortet`,
  it: (senderName) => `${senderName} ti ha risposto`,
  pt: (senderName) => `${senderName} respondeu-te`
};
