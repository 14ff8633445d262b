import type { NotificationTemplates } from "../../notifications/index.ts";

export const cashReceivedTexts: NotificationTemplates<{ amount: string; eventName: string }> = {
  en: ({ amount, eventName }) => ({
    title: "Cash received",
    body: `We received ${amount} for ${eventName}. Your receipt is ready.`
  }),
  es: ({ amount, eventName }) => ({
    title: "Efectivo recibido",
    body: `Hemos recibido ${amount} para ${eventName}. Ya tienes tu recibo.`
  }),
  fr: ({ amount, eventName }) => ({
    title: "Espèces reçues",
    body: `Nous avons reçu ${amount} pour ${eventName}. Ton reçu est prêt.`
  }),
  de: ({ amount, eventName }) => ({
    title: "Barzahlung erhalten",
    body: `Wir haben ${amount} für ${eventName} erhalten. Dein Beleg ist da.`
  }),
  it: ({ amount, eventName }) => ({
    title: "Contanti ricevuti",
    body: `Abbiamo ricevuto ${amount} per ${eventName}. La ricevuta è pronta.`
  }),
  pt: ({ amount, eventName }) => ({
    title: "Dinheiro recebido",
    body: `Recebemos ${amount} para ${eventName}. O teu recibo está pronto.`
  })
};

export const paymentVoidedTexts: NotificationTemplates<{ amount: string; eventName: string; note: string }> =
  {
    en: ({ amount, eventName, note }) => ({
      title: "Payment voided",
      body: `A cash payment of ${amount} for ${eventName} was voided: ${note}`
    }),
    es: ({ amount, eventName, note }) => ({
      title: "Pago anulado",
      body: `Se ha anulado un pago en efectivo de ${amount} para ${eventName}: ${note}`
    }),
    fr: ({ amount, eventName, note }) => ({
      title: "Paiement annulé",
      body: `Un paiement en espèces de ${amount} pour ${eventName} a été annulé : ${note}`
    }),
    de: ({ amount, eventName, note }) => ({
      title: "Zahlung storniert",
      body: `Eine Barzahlung von ${amount} für ${eventName} wurde storniert: ${note}`
    }),
    it: ({ amount, eventName, note }) => ({
      title: "Pagamento annullato",
      body: `Un pagamento in contanti di ${amount} per ${eventName} è stato annullato: ${note}`
    }),
    pt: ({ amount, eventName, note }) => ({
      title: "Pagamento anulado",
      body: `Foi anulado um pagamento em dinheiro de ${amount} para ${eventName}: ${note}`
    })
  };
