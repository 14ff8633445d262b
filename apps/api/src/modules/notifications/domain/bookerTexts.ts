import type { Language } from "@rueda/shared/schemas/fields";

const en = {
  booking: (name: string, body: string) => `Booking of ${name}: ${body}`,
  summary: (eventName: string, names: string) =>
    `This concerns several bookings that you manage for ${eventName}, including ${names}. Check your list.`
};

export const bookerTexts: Record<Language, typeof en> = {
  en,
  es: {
    booking: (name, body) => `Reserva de ${name}: ${body}`,
    summary: (eventName, names) =>
      `Afecta a varias reservas que gestionas para ${eventName}, entre ellas ${names}. Revisa tu lista.`
  },
  fr: {
    booking: (name, body) => `Réservation de ${name} : ${body}`,
    summary: (eventName, names) =>
      `Cela concerne plusieurs réservations que tu gères pour ${eventName}, dont ${names}. Consulte ta liste.`
  },
  de: {
    booking: (name, body) => `Buchung von ${name}: ${body}`,
    summary: (eventName, names) =>
      `Das betrifft mehrere Buchungen, die du für ${eventName} betreust, darunter ${names}. Sieh in deiner Liste nach.`
  },
  it: {
    booking: (name, body) => `Prenotazione di ${name}: ${body}`,
    summary: (eventName, names) =>
      `Riguarda più prenotazioni che gestisci per ${eventName}, tra cui ${names}. Controlla la tua lista.`
  },
  pt: {
    booking: (name, body) => `Reserva de ${name}: ${body}`,
    summary: (eventName, names) =>
      `Diz respeito a várias reservas que geres para ${eventName}, incluindo ${names}. Consulta a tua lista.`
  }
};
