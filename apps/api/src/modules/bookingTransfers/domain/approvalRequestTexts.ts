import type { NotificationTemplates } from "../../notifications/index.ts";

export const approvalRequestTexts: NotificationTemplates<{ reference: string; eventName: string }> = {
  en: ({ reference, eventName }) => ({
    title: "Transfer to approve",
    body: `Both dancers have agreed to transfer booking ${reference} for ${eventName}.`
  }),
  es: ({ reference, eventName }) => ({
    title: "Traspaso por aprobar",
    body: `Las dos personas han aceptado el traspaso de la reserva ${reference} de ${eventName}.`
  }),
  fr: ({ reference, eventName }) => ({
    title: "Transfert à valider",
    body: `Les deux personnes ont accepté le transfert de la réservation ${reference} pour ${eventName}.`
  }),
  de: ({ reference, eventName }) => ({
    title: "Übertragung zu bestätigen",
    body: `Beide haben der Übertragung der Buchung ${reference} für ${eventName} zugestimmt.`
  }),
  it: ({ reference, eventName }) => ({
    title: "Trasferimento da approvare",
    body: `Entrambe le persone hanno accettato il trasferimento della prenotazione ${reference} per ${eventName}.`
  }),
  pt: ({ reference, eventName }) => ({
    title: "Transferência por aprovar",
    body: `As duas pessoas aceitaram a transferência da reserva ${reference} para ${eventName}.`
  })
};
