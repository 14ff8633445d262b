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

export const dueDateChangedTexts: NotificationTemplates<{ eventName: string; amount: string; date: string }> =
  {
    en: ({ eventName, amount, date }) => ({
      title: "Due date changed",
      body: `Your instalment of ${amount} for ${eventName} is now due on ${date}.`
    }),
    es: ({ eventName, amount, date }) => ({
      title: "Nuevo vencimiento",
      body: `Tu plazo de ${amount} para ${eventName} vence ahora el ${date}.`
    }),
    fr: ({ eventName, amount, date }) => ({
      title: "Échéance modifiée",
      body: `Ton versement de ${amount} pour ${eventName} est désormais dû le ${date}.`
    }),
    de: ({ eventName, amount, date }) => ({
      title: "Fälligkeit geändert",
      body: `Deine Rate von ${amount} für ${eventName} ist jetzt am ${date} fällig.`
    }),
    it: ({ eventName, amount, date }) => ({
      title: "Scadenza modificata",
      body: `La tua rata di ${amount} per ${eventName} ora scade il giorno ${date}.`
    }),
    pt: ({ eventName, amount, date }) => ({
      title: "Vencimento alterado",
      body: `A tua prestação de ${amount} para ${eventName} vence agora a ${date}.`
    })
  };
