import type { AmountTexts } from "./paymentTexts.ts";

export const bankPaymentReceivedTexts: AmountTexts = {
  en: ({ amount, eventName }) => ({
    title: "Payment received",
    body: `Your payment of ${amount} for ${eventName} has arrived. Your receipt is ready.`
  }),
  es: ({ amount, eventName }) => ({
    title: "Pago recibido",
    body: `Ha llegado tu pago de ${amount} para ${eventName}. Ya tienes tu recibo.`
  }),
  fr: ({ amount, eventName }) => ({
    title: "Paiement reçu",
    body: `Ton paiement de ${amount} pour ${eventName} est arrivé. Ton reçu est prêt.`
  }),
  de: ({ amount, eventName }) => ({
    title: "Zahlung erhalten",
    body: `Deine Zahlung von ${amount} für ${eventName} ist eingegangen. Dein Beleg ist da.`
  }),
  it: ({ amount, eventName }) => ({
    title: "Pagamento ricevuto",
    body: `Il tuo pagamento di ${amount} per ${eventName} è arrivato. La ricevuta è pronta.`
  }),
  pt: ({ amount, eventName }) => ({
    title: "Pagamento recebido",
    body: `O teu pagamento de ${amount} para ${eventName} chegou. O teu recibo está pronto.`
  })
};

export const minimumWaivedTexts: AmountTexts = {
  en: ({ amount, eventName }) => ({
    title: "Booking confirmed",
    body: `The organisers accepted ${amount} as your first payment for ${eventName}.`
  }),
  es: ({ amount, eventName }) => ({
    title: "Reserva confirmada",
    body: `La organización ha aceptado ${amount} como tu primer pago para ${eventName}.`
  }),
  fr: ({ amount, eventName }) => ({
    title: "Réservation confirmée",
    body: `L'organisation a accepté ${amount} comme premier paiement pour ${eventName}.`
  }),
  de: ({ amount, eventName }) => ({
    title: "Buchung bestätigt",
    body: `Die Veranstalter haben ${amount} als erste Zahlung für ${eventName} akzeptiert.`
  }),
  it: ({ amount, eventName }) => ({
    title: "Prenotazione confermata",
    body: `L'organizzazione ha accettato ${amount} come primo pagamento per ${eventName}.`
  }),
  pt: ({ amount, eventName }) => ({
    title: "Reserva confirmada",
    body: `A organização aceitou ${amount} como o teu primeiro pagamento para ${eventName}.`
  })
};
