import type { Transfer } from "@rueda/shared/schemas/bookingTransfers";

import type { NotificationTemplates } from "../../notifications/index.ts";

export const transferOfferedTexts: NotificationTemplates<Transfer> = {
  en: ({ fromName, eventName }) => ({
    title: "A booking for you",
    body: `${fromName} offers you their booking for ${eventName}.`
  }),
  es: ({ fromName, eventName }) => ({
    title: "Una reserva para ti",
    body: `${fromName} te ofrece su reserva para ${eventName}.`
  }),
  fr: ({ fromName, eventName }) => ({
    title: "Une réservation pour toi",
    body: `${fromName} te propose sa réservation pour ${eventName}.`
  }),
  de: ({ fromName, eventName }) => ({
    title: "Eine Buchung für dich",
    body: `${fromName} bietet dir die Buchung für ${eventName} an.`
  }),
  it: ({ fromName, eventName }) => ({
    title: "Una prenotazione per te",
    body: `${fromName} ti offre la sua prenotazione per ${eventName}.`
  }),
  pt: ({ fromName, eventName }) => ({
    title: "Uma reserva para ti",
    body: `${fromName} oferece-te a sua reserva para ${eventName}.`
  })
};

export const transferAcceptedTexts: NotificationTemplates<Transfer> = {
  en: ({ eventName }) => ({
    title: "Transfer accepted",
    body: `The transfer for ${eventName} now needs the organisers' approval.`
  }),
  es: ({ eventName }) => ({
    title: "Traspaso aceptado",
    body: `Al traspaso para ${eventName} solo le falta la aprobación de la organización.`
  }),
  fr: ({ eventName }) => ({
    title: "Transfert accepté",
    body: `Le transfert pour ${eventName} attend l'accord de l'organisation.`
  }),
  de: ({ eventName }) => ({
    title: "Übertragung angenommen",
    body: `Die Übertragung für ${eventName} muss noch vom Team bestätigt werden.`
  }),
  it: ({ eventName }) => ({
    title: "Trasferimento accettato",
    body: `Il trasferimento per ${eventName} attende l'approvazione dell'organizzazione.`
  }),
  pt: ({ eventName }) => ({
    title: "Transferência aceite",
    body: `A transferência para ${eventName} aguarda a aprovação da organização.`
  })
};

export const transferApprovedTexts: NotificationTemplates<Transfer> = {
  en: ({ eventName }) => ({
    title: "Transfer complete",
    body: `The booking for ${eventName} has a new holder and a new QR code.`
  }),
  es: ({ eventName }) => ({
    title: "Traspaso completado",
    body: `La reserva para ${eventName} ha cambiado de titular y tiene un código QR nuevo.`
  }),
  fr: ({ eventName }) => ({
    title: "Transfert effectué",
    body: `La réservation pour ${eventName} a changé de titulaire et de code QR.`
  }),
  de: ({ eventName }) => ({
    title: "Übertragung abgeschlossen",
    body: `Die Buchung für ${eventName} wurde übertragen und hat einen neuen QR-Code.`
  }),
  it: ({ eventName }) => ({
    title: "Trasferimento completato",
    body: `La prenotazione per ${eventName} ha cambiato titolare e ha un nuovo codice QR.`
  }),
  pt: ({ eventName }) => ({
    title: "Transferência concluída",
    body: `A reserva para ${eventName} mudou de titular e tem um novo código QR.`
  })
};

export const transferEndedTexts: NotificationTemplates<Transfer> = {
  en: ({ eventName }) => ({
    title: "Transfer called off",
    body: `The booking for ${eventName} stays with its current holder.`
  }),
  es: ({ eventName }) => ({
    title: "Traspaso anulado",
    body: `La reserva para ${eventName} no cambia de titular.`
  }),
  fr: ({ eventName }) => ({
    title: "Transfert annulé",
    body: `La réservation pour ${eventName} ne change pas de titulaire.`
  }),
  de: ({ eventName }) => ({
    title: "Übertragung abgesagt",
    body: `Die Buchung für ${eventName} wird nicht übertragen.`
  }),
  it: ({ eventName }) => ({
    title: "Trasferimento annullato",
    body: `La prenotazione per ${eventName} non cambia titolare.`
  }),
  pt: ({ eventName }) => ({
    title: "Transferência cancelada",
    body: `A reserva para ${eventName} não muda de titular.`
  })
};

export const transferUnavailableTexts: NotificationTemplates<Transfer> = {
  en: ({ eventName }) => ({
    title: "Transfer called off",
    body: `The booking offered to you for ${eventName} is no longer available.`
  }),
  es: ({ eventName }) => ({
    title: "Traspaso anulado",
    body: `La reserva que te ofrecieron para ${eventName} ya no está disponible.`
  }),
  fr: ({ eventName }) => ({
    title: "Transfert annulé",
    body: `La réservation qu'on t'a proposée pour ${eventName} n'est plus disponible.`
  }),
  de: ({ eventName }) => ({
    title: "Übertragung abgesagt",
    body: `Die dir angebotene Buchung für ${eventName} ist nicht mehr verfügbar.`
  }),
  it: ({ eventName }) => ({
    title: "Trasferimento annullato",
    body: `La prenotazione che ti è stata offerta per ${eventName} non è più disponibile.`
  }),
  pt: ({ eventName }) => ({
    title: "Transferência cancelada",
    body: `A reserva que te ofereceram para ${eventName} já não está disponível.`
  })
};
