import { localesByLanguage } from "@rueda/shared/rules/locales";
import type { Language } from "@rueda/shared/schemas/fields";

export type PassengerNoticeReason = "leavesTomorrow" | "leavesTonight" | "timeChanged" | "stopChanged";

export const passengerNoticeTitles: Record<Language, Record<PassengerNoticeReason, string>> = {
  en: {
    leavesTomorrow: "Your bus leaves tomorrow",
    leavesTonight: "Your bus leaves tonight",
    timeChanged: "Your bus has a new time",
    stopChanged: "Your bus stop has changed"
  },
  es: {
    leavesTomorrow: "Tu autobús sale mañana",
    leavesTonight: "Tu autobús sale esta noche",
    timeChanged: "Tu autobús tiene nuevo horario",
    stopChanged: "Tu parada de autobús ha cambiado"
  },
  fr: {
    leavesTomorrow: "Ton bus part demain",
    leavesTonight: "Ton bus part cette nuit",
    timeChanged: "Ton bus change d’horaire",
    stopChanged: "Ton arrêt de bus a changé"
  },
  de: {
    leavesTomorrow: "Dein Bus fährt morgen",
    leavesTonight: "Dein Bus fährt heute Nacht",
    timeChanged: "Dein Bus hat eine neue Abfahrtszeit",
    stopChanged: "Deine Haltestelle hat sich geändert"
  },
  it: {
    leavesTomorrow: "Il tuo autobus parte domani",
    leavesTonight: "Il tuo autobus parte stanotte",
    timeChanged: "Il tuo autobus ha un nuovo orario",
    stopChanged: "La tua fermata è cambiata"
  },
  pt: {
    leavesTomorrow: "O teu autocarro parte amanhã",
    leavesTonight: "O teu autocarro parte esta noite",
    timeChanged: "O teu autocarro tem um novo horário",
    stopChanged: "A tua paragem de autocarro mudou"
  }
};

export function formatStopTime(instant: string, timeZone: string, language: Language): string {
  return new Date(instant).toLocaleString(localesByLanguage[language], {
    weekday: "long",
    day: "numeric",
    month: "long",
    hour: "2-digit",
    minute: "2-digit",
    timeZone
  });
}
