import type { AmountTexts } from "./paymentTexts.ts";

const refundedTexts: AmountTexts = {
  en: ({ amount, eventName }) => ({
    title: "Refund sent",
    body: `The organisers have refunded you ${amount} for ${eventName}.`
  }),
  es: ({ amount, eventName }) => ({
    title: "Reembolso realizado",
    body: `La organización te ha devuelto ${amount} de ${eventName}.`
  }),
  fr: ({ amount, eventName }) => ({
    title: "Remboursement effectué",
    body: `L'organisation t'a remboursé ${amount} pour ${eventName}.`
  }),
  de: ({ amount, eventName }) => ({
    title: "Erstattung erfolgt",
    body: `Das Team hat dir ${amount} für ${eventName} erstattet.`
  }),
  it: ({ amount, eventName }) => ({
    title: "Rimborso effettuato",
    body: `L'organizzazione ti ha rimborsato ${amount} per ${eventName}.`
  }),
  pt: ({ amount, eventName }) => ({
    title: "Reembolso efetuado",
    body: `A organização devolveu-te ${amount} de ${eventName}.`
  })
};

const refundVoidedTexts: AmountTexts = {
  en: ({ amount, eventName, note }) => ({
    title: "Refund corrected",
    body: `A refund of ${amount} for ${eventName} was recorded by mistake: ${note}`
  }),
  es: ({ amount, eventName, note }) => ({
    title: "Reembolso corregido",
    body: `Se anotó por error un reembolso de ${amount} de ${eventName}: ${note}`
  }),
  fr: ({ amount, eventName, note }) => ({
    title: "Remboursement corrigé",
    body: `Un remboursement de ${amount} pour ${eventName} a été enregistré par erreur : ${note}`
  }),
  de: ({ amount, eventName, note }) => ({
    title: "Erstattung korrigiert",
    body: `Eine Erstattung von ${amount} für ${eventName} wurde irrtümlich eingetragen: ${note}`
  }),
  it: ({ amount, eventName, note }) => ({
    title: "Rimborso corretto",
    body: `Un rimborso di ${amount} per ${eventName} è stato registrato per errore: ${note}`
  }),
  pt: ({ amount, eventName, note }) => ({
    title: "Reembolso corrigido",
    body: `Foi registado por engano um reembolso de ${amount} de ${eventName}: ${note}`
  })
};

const retainedTexts: AmountTexts = {
  en: ({ amount, eventName, note }) => ({
    title: "Amount retained",
    body: `The organisers keep ${amount} of what you paid for ${eventName}: ${note}`
  }),
  es: ({ amount, eventName, note }) => ({
    title: "Importe retenido",
    body: `La organización retiene ${amount} de lo que pagaste por ${eventName}: ${note}`
  }),
  fr: ({ amount, eventName, note }) => ({
    title: "Montant retenu",
    body: `L'organisation retient ${amount} sur ce que tu as payé pour ${eventName} : ${note}`
  }),
  de: ({ amount, eventName, note }) => ({
    title: "Betrag einbehalten",
    body: `Das Team behält ${amount} von deiner Zahlung für ${eventName} ein: ${note}`
  }),
  it: ({ amount, eventName, note }) => ({
    title: "Importo trattenuto",
    body: `L'organizzazione trattiene ${amount} di quanto hai pagato per ${eventName}: ${note}`
  }),
  pt: ({ amount, eventName, note }) => ({
    title: "Valor retido",
    body: `A organização retém ${amount} do que pagaste por ${eventName}: ${note}`
  })
};

const retainedAmountVoidedTexts: AmountTexts = {
  en: ({ amount, eventName, note }) => ({
    title: "Retained amount released",
    body: `The organisers no longer keep ${amount} for ${eventName}: ${note}`
  }),
  es: ({ amount, eventName, note }) => ({
    title: "Retención anulada",
    body: `La organización ya no retiene ${amount} de ${eventName}: ${note}`
  }),
  fr: ({ amount, eventName, note }) => ({
    title: "Retenue annulée",
    body: `L'organisation ne retient plus ${amount} pour ${eventName} : ${note}`
  }),
  de: ({ amount, eventName, note }) => ({
    title: "Einbehalt aufgehoben",
    body: `Das Team behält ${amount} für ${eventName} nicht mehr ein: ${note}`
  }),
  it: ({ amount, eventName, note }) => ({
    title: "Trattenuta annullata",
    body: `L'organizzazione non trattiene più ${amount} per ${eventName}: ${note}`
  }),
  pt: ({ amount, eventName, note }) => ({
    title: "Retenção anulada",
    body: `A organização já não retém ${amount} de ${eventName}: ${note}`
  })
};

export const refundTextsByAction = {
  refunded: refundedTexts,
  refund_voided: refundVoidedTexts,
  amount_retained: retainedTexts,
  retained_amount_voided: retainedAmountVoidedTexts
};
