import type { NotificationTemplates } from "../../notifications/index.ts";

/** Each text receives the event's name. */
export function buildCancellationTexts(note: string): NotificationTemplates<string> {
  return {
    en: (eventName) => ({
      title: "Event cancelled",
      body: `The organisers have cancelled ${eventName}: ${note}`
    }),
    es: (eventName) => ({
      title: "Evento cancelado",
      body: `La organización ha cancelado ${eventName}: ${note}`
    }),
    fr: (eventName) => ({
      title: "Événement annulé",
      body: `L'organisation a annulé ${eventName} : ${note}`
    }),
    de: (eventName) => ({
      title: "Event abgesagt",
      body: `Das Team hat ${eventName} abgesagt: ${note}`
    }),
    it: (eventName) => ({
      title: "Evento annullato",
      body: `L'organizzazione ha annullato ${eventName}: ${note}`
    }),
    pt: (eventName) => ({
      title: "Evento cancelado",
      body: `A organização cancelou ${eventName}: ${note}`
    })
  };
}
