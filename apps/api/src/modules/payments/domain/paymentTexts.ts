import type { NotificationTemplates } from "../../notifications/index.ts";

export type AmountTexts = NotificationTemplates<{ amount: string; eventName: string; note: string }>;

export const cashReceivedTexts: AmountTexts = {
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

export const paymentVoidedTexts: AmountTexts = {
  en: ({ amount, eventName, note }) => ({
    title: "Payment voided",
    body: `A payment of ${amount} for ${eventName} was voided: ${note}`
  }),
  es: ({ amount, eventName, note }) => ({
    title: "Pago anulado",
    body: `Se ha anulado un pago de ${amount} para ${eventName}: ${note}`
  }),
  fr: ({ amount, eventName, note }) => ({
    title: "Paiement annulé",
    body: `Un paiement de ${amount} pour ${eventName} a été annulé : ${note}`
  }),
  de: ({ amount, eventName, note }) => ({
    title: "Zahlung storniert",
    body: `Eine Zahlung von ${amount} für ${eventName} wurde storniert: ${note}`
  }),
  it: ({ amount, eventName, note }) => ({
    title: "Pagamento annullato",
    body: `Un pagamento di ${amount} per ${eventName} è stato annullato: ${note}`
  }),
  pt: ({ amount, eventName, note }) => ({
    title: "Pagamento anulado",
    body: `Foi anulado um pagamento de ${amount} para ${eventName}: ${note}`
  })
};

export const cardChargedTexts: AmountTexts = {
  en: ({ amount, eventName }) => ({
    title: "Card payment received",
    body: `Your payment of ${amount} for ${eventName} went through after all. Don't pay it again.`
  }),
  es: ({ amount, eventName }) => ({
    title: "Pago con tarjeta recibido",
    body: `Tu pago de ${amount} para ${eventName} sí se ha cobrado. No lo pagues de nuevo.`
  }),
  fr: ({ amount, eventName }) => ({
    title: "Paiement par carte reçu",
    body: `Ton paiement de ${amount} pour ${eventName} a finalement abouti. Ne le refais pas.`
  }),
  de: ({ amount, eventName }) => ({
    title: "Kartenzahlung erhalten",
    body: `Deine Zahlung von ${amount} für ${eventName} ist doch eingegangen. Zahle nicht noch einmal.`
  }),
  it: ({ amount, eventName }) => ({
    title: "Pagamento con carta ricevuto",
    body: `Il tuo pagamento di ${amount} per ${eventName} è andato a buon fine. Non ripeterlo.`
  }),
  pt: ({ amount, eventName }) => ({
    title: "Pagamento com cartão recebido",
    body: `O teu pagamento de ${amount} para ${eventName} afinal foi cobrado. Não o repitas.`
  })
};

export const cardNotChargedTexts: AmountTexts = {
  en: ({ amount, eventName }) => ({
    title: "Card payment not completed",
    body: `Your payment of ${amount} for ${eventName} didn't go through. You haven't been charged.`
  }),
  es: ({ amount, eventName }) => ({
    title: "Pago con tarjeta no completado",
    body: `Tu pago de ${amount} para ${eventName} no se completó. No se te ha cobrado.`
  }),
  fr: ({ amount, eventName }) => ({
    title: "Paiement par carte non abouti",
    body: `Ton paiement de ${amount} pour ${eventName} n'a pas abouti. Rien n'a été débité.`
  }),
  de: ({ amount, eventName }) => ({
    title: "Kartenzahlung nicht abgeschlossen",
    body: `Deine Zahlung von ${amount} für ${eventName} kam nicht zustande. Es wurde nichts abgebucht.`
  }),
  it: ({ amount, eventName }) => ({
    title: "Pagamento con carta non completato",
    body: `Il tuo pagamento di ${amount} per ${eventName} non è riuscito. Non c'è stato alcun addebito.`
  }),
  pt: ({ amount, eventName }) => ({
    title: "Pagamento com cartão não concluído",
    body: `O teu pagamento de ${amount} para ${eventName} não foi concluído. Nada foi cobrado.`
  })
};
