import type { NotificationTemplates } from "../../notifications/index.ts";

export const eventMovedTexts: NotificationTemplates<{ eventName: string; days: string }> = {
  en: ({ eventName, days }) => ({
    title: "New dates",
    body: `${eventName} has new dates: ${days}.`
  }),
  es: ({ eventName, days }) => ({
    title: "Nuevas fechas",
    body: `${eventName} cambia de fechas: ${days}.`
  }),
  fr: ({ eventName, days }) => ({
    title: "Nouvelles dates",
    body: `${eventName} change de dates : ${days}.`
  }),
  de: ({ eventName, days }) => ({
    title: "Neuer Termin",
    body: `${eventName} hat einen neuen Termin: ${days}.`
  }),
  it: ({ eventName, days }) => ({
    title: "Nuove date",
    body: `${eventName} ha nuove date: ${days}.`
  }),
  pt: ({ eventName, days }) => ({
    title: "Novas datas",
    body: `${eventName} tem novas datas: ${days}.`
  })
};

export const dueDatesMovedTexts: NotificationTemplates<{ eventName: string; date: string }> = {
  en: ({ eventName, date }) => ({
    title: "Your instalments are due earlier",
    body: `What's left to pay for ${eventName} is now due by ${date}. Check your booking.`
  }),
  es: ({ eventName, date }) => ({
    title: "Tus plazos se adelantan",
    body: `Lo que te queda por pagar de ${eventName} vence ahora el ${date} como muy tarde. Revisa tu reserva.`
  }),
  fr: ({ eventName, date }) => ({
    title: "Tes échéances sont avancées",
    body: `Le reste à payer pour ${eventName} est désormais dû au plus tard le ${date}. Consulte ta réservation.`
  }),
  de: ({ eventName, date }) => ({
    title: "Deine Raten sind früher fällig",
    body: `Der Restbetrag für ${eventName} ist jetzt spätestens am ${date} fällig. Sieh dir deine Buchung an.`
  }),
  it: ({ eventName, date }) => ({
    title: "Le tue rate scadono prima",
    body: `Il saldo per ${eventName} va ora pagato entro il giorno ${date}. Controlla la tua prenotazione.`
  }),
  pt: ({ eventName, date }) => ({
    title: "As tuas prestações vencem mais cedo",
    body: `O que falta pagar de ${eventName} vence agora até ${date}. Consulta a tua reserva.`
  })
};
