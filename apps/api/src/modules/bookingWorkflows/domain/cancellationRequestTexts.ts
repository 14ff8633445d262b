import type { NotificationTemplates } from "../../notifications/index.ts";

/** Without the attendee's name, which would remain in staff inboxes after an account deletion. */
export const cancellationRequestTexts: NotificationTemplates<{ reference: string; eventName: string }> = {
  en: ({ reference, eventName }) => ({
    title: "Cancellation request",
    body: `Booking ${reference} for ${eventName} is waiting for your decision.`
  }),
  es: ({ reference, eventName }) => ({
    title: "Solicitud de cancelación",
    body: `La reserva ${reference} de ${eventName} espera tu decisión.`
  }),
  fr: ({ reference, eventName }) => ({
    title: "Demande d'annulation",
    body: `La réservation ${reference} pour ${eventName} attend ta décision.`
  }),
  de: ({ reference, eventName }) => ({
    title: "Stornoanfrage",
    body: `Die Buchung ${reference} für ${eventName} wartet auf deine Entscheidung.`
  }),
  it: ({ reference, eventName }) => ({
    title: "Richiesta di annullamento",
    body: `La prenotazione ${reference} per ${eventName} attende la tua decisione.`
  }),
  pt: ({ reference, eventName }) => ({
    title: "Pedido de cancelamento",
    body: `A reserva ${reference} para ${eventName} aguarda a tua decisão.`
  })
};
