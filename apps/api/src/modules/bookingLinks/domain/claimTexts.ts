import type { NotificationTemplates } from "../../notifications/index.ts";

export const bookingClaimedTexts: NotificationTemplates<{
  claimantName: string;
  attendeeName: string;
  eventName: string;
}> = {
  en: ({ claimantName, attendeeName, eventName }) => ({
    title: "Booking moved to their account",
    body: `${claimantName} now manages the booking that you made for ${attendeeName} at ${eventName}. It has a new QR code, and you keep the receipts of what you paid.`
  }),
  es: ({ claimantName, attendeeName, eventName }) => ({
    title: "Reserva pasada a su cuenta",
    body: `${claimantName} gestiona ahora la reserva que hiciste para ${attendeeName} en ${eventName}. Tiene un código QR nuevo y tú conservas los recibos de lo que pagaste.`
  }),
  fr: ({ claimantName, attendeeName, eventName }) => ({
    title: "Réservation ajoutée à son compte",
    body: `${claimantName} gère désormais la réservation que tu as faite pour ${attendeeName} à ${eventName}. Elle a un nouveau code QR et tu gardes les reçus de tes paiements.`
  }),
  de: ({ claimantName, attendeeName, eventName }) => ({
    title: "Buchung übernommen",
    body: `${claimantName} verwaltet jetzt die Buchung, die du für ${attendeeName} bei ${eventName} gemacht hast. Sie hat einen neuen QR-Code, und du behältst die Quittungen deiner Zahlungen.`
  }),
  it: ({ claimantName, attendeeName, eventName }) => ({
    title: "Prenotazione passata al suo account",
    body: `${claimantName} ora gestisce la prenotazione che hai fatto per ${attendeeName} a ${eventName}. Ha un nuovo codice QR e tu conservi le ricevute dei tuoi pagamenti.`
  }),
  pt: ({ claimantName, attendeeName, eventName }) => ({
    title: "Reserva passada para a sua conta",
    body: `${claimantName} gere agora a reserva que fizeste para ${attendeeName} em ${eventName}. Tem um novo código QR e tu ficas com os recibos do que pagaste.`
  })
};
