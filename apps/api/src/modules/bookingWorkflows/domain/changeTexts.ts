import type { NotificationTemplates } from "../../notifications/index.ts";

export const bookingChangedTexts: NotificationTemplates<{ eventName: string; total: string }> = {
  en: ({ eventName, total }) => ({
    title: "Booking changed",
    body: `The organisers changed your booking for ${eventName}. The total is now ${total}.`
  }),
  es: ({ eventName, total }) => ({
    title: "Reserva modificada",
    body: `La organización ha modificado tu reserva para ${eventName}. El total es ahora de ${total}.`
  }),
  fr: ({ eventName, total }) => ({
    title: "Réservation modifiée",
    body: `L'organisation a modifié ta réservation pour ${eventName}. Le total est désormais de ${total}.`
  }),
  de: ({ eventName, total }) => ({
    title: "Buchung geändert",
    body: `Das Team hat deine Buchung für ${eventName} geändert. Der Gesamtbetrag ist jetzt ${total}.`
  }),
  it: ({ eventName, total }) => ({
    title: "Prenotazione modificata",
    body: `L'organizzazione ha modificato la tua prenotazione per ${eventName}. Il totale ora è di ${total}.`
  }),
  pt: ({ eventName, total }) => ({
    title: "Reserva alterada",
    body: `A organização alterou a tua reserva para ${eventName}. O total é agora de ${total}.`
  })
};
