import type { NotificationTemplates } from "../../notifications/index.ts";

type ClosureTemplates = NotificationTemplates<string>;

export const bookingCancelledTexts: ClosureTemplates = {
  en: (eventName) => ({
    title: "Booking cancelled",
    body: `Your booking for ${eventName} is cancelled. The organisers will arrange any refund with you.`
  }),
  es: (eventName) => ({
    title: "Reserva cancelada",
    body: `Tu reserva para ${eventName} está cancelada. La organización acordará contigo cualquier reembolso.`
  }),
  fr: (eventName) => ({
    title: "Réservation annulée",
    body: `Ta réservation pour ${eventName} est annulée. L'organisation verra avec toi un éventuel remboursement.`
  }),
  de: (eventName) => ({
    title: "Buchung storniert",
    body: `Deine Buchung für ${eventName} ist storniert. Eine Erstattung klärt das Team direkt mit dir.`
  }),
  it: (eventName) => ({
    title: "Prenotazione annullata",
    body: `La tua prenotazione per ${eventName} è annullata. L'organizzazione concorderà con te l'eventuale rimborso.`
  }),
  pt: (eventName) => ({
    title: "Reserva cancelada",
    body: `A tua reserva para ${eventName} foi cancelada. A organização combina contigo um eventual reembolso.`
  })
};

export const cancellationRejectedTexts: ClosureTemplates = {
  en: (eventName) => ({
    title: "Cancellation declined",
    body: `Your booking for ${eventName} stays as it is. Write to the organisers if you have questions.`
  }),
  es: (eventName) => ({
    title: "Cancelación rechazada",
    body: `Tu reserva para ${eventName} sigue en pie. Escribe a la organización si tienes dudas.`
  }),
  fr: (eventName) => ({
    title: "Annulation refusée",
    body: `Ta réservation pour ${eventName} est maintenue. Écris à l'organisation si tu as des questions.`
  }),
  de: (eventName) => ({
    title: "Stornierung abgelehnt",
    body: `Deine Buchung für ${eventName} bleibt bestehen. Schreib dem Team, wenn du Fragen hast.`
  }),
  it: (eventName) => ({
    title: "Annullamento rifiutato",
    body: `La tua prenotazione per ${eventName} resta valida. Scrivi all'organizzazione se hai domande.`
  }),
  pt: (eventName) => ({
    title: "Cancelamento recusado",
    body: `A tua reserva para ${eventName} mantém-se. Escreve à organização se tiveres dúvidas.`
  })
};

export const bookingExpiredTexts: ClosureTemplates = {
  en: (eventName) => ({
    title: "Booking expired",
    body: `No payment arrived in time for ${eventName}, so your place was released.`
  }),
  es: (eventName) => ({
    title: "Reserva caducada",
    body: `No llegó ningún pago a tiempo para ${eventName}, así que tu plaza ha quedado libre.`
  }),
  fr: (eventName) => ({
    title: "Réservation expirée",
    body: `Aucun paiement n'est arrivé à temps pour ${eventName} : ta place a été libérée.`
  }),
  de: (eventName) => ({
    title: "Buchung abgelaufen",
    body: `Für ${eventName} kam keine Zahlung rechtzeitig an, daher wurde dein Platz freigegeben.`
  }),
  it: (eventName) => ({
    title: "Prenotazione scaduta",
    body: `Nessun pagamento è arrivato in tempo per ${eventName}, quindi il tuo posto è stato liberato.`
  }),
  pt: (eventName) => ({
    title: "Reserva expirada",
    body: `Não chegou nenhum pagamento a tempo para ${eventName}, por isso o teu lugar foi libertado.`
  })
};
