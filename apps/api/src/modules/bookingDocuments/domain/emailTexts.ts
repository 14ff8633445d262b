import type { Language } from "@rueda/shared/schemas/fields";

const en = {
  pendingTitle: "Booking received",
  pendingBody: (name: string, eventName: string) =>
    `We're holding a place for ${name} at ${eventName}. The first payment confirms it.`,
  confirmedTitle: "Booking confirmed",
  confirmedBody: (name: string, eventName: string) =>
    `${name} has a place at ${eventName}. See you on the dance floor!`,
  receiptTitle: "Payment received",
  receiptBody: (amount: string, eventName: string) => `We received ${amount} for ${eventName}. Thank you!`,
  conditions: "Booking conditions",
  qrCodeInApp: "The QR code for the door is in the Rueda app.",
  qrCodeInLink: "The QR code for the door is on your personal link. Ask whoever booked for you to send it.",
  contact: "Questions? Write to us on WhatsApp:"
};

export const emailTexts: Record<Language, typeof en> = {
  en,
  es: {
    pendingTitle: "Reserva recibida",
    pendingBody: (name, eventName) =>
      `Guardamos una plaza para ${name} en ${eventName}. Se confirma con el primer pago.`,
    confirmedTitle: "Reserva confirmada",
    confirmedBody: (name, eventName) => `${name} tiene plaza en ${eventName}. ¡Nos vemos en la pista!`,
    receiptTitle: "Pago recibido",
    receiptBody: (amount, eventName) => `Hemos recibido ${amount} para ${eventName}. ¡Gracias!`,
    conditions: "Condiciones de la reserva",
    qrCodeInApp: "El código QR para entrar está en la app Rueda.",
    qrCodeInLink: "El código QR para entrar está en tu enlace personal. Pídeselo a quien reservó por ti.",
    contact: "¿Dudas? Escríbenos por WhatsApp:"
  },
  fr: {
    pendingTitle: "Réservation reçue",
    pendingBody: (name, eventName) =>
      `Nous gardons une place pour ${name} à ${eventName}. Le premier paiement la confirme.`,
    confirmedTitle: "Réservation confirmée",
    confirmedBody: (name, eventName) => `${name} a sa place à ${eventName}. À bientôt sur la piste !`,
    receiptTitle: "Paiement reçu",
    receiptBody: (amount, eventName) => `Nous avons reçu ${amount} pour ${eventName}. Merci !`,
    conditions: "Conditions de réservation",
    qrCodeInApp: "Le code QR pour l’entrée est dans l’appli Rueda.",
    qrCodeInLink:
      "Le code QR pour l’entrée est sur ton lien personnel. Demande-le à la personne qui a réservé pour toi.",
    contact: "Des questions ? Écris-nous sur WhatsApp :"
  },
  de: {
    pendingTitle: "Buchung eingegangen",
    pendingBody: (name, eventName) =>
      `Wir halten für ${name} einen Platz bei ${eventName} frei. Mit der ersten Zahlung ist er bestätigt.`,
    confirmedTitle: "Buchung bestätigt",
    confirmedBody: (name, eventName) =>
      `${name} hat einen Platz bei ${eventName}. Wir sehen uns auf der Tanzfläche!`,
    receiptTitle: "Zahlung erhalten",
    receiptBody: (amount, eventName) => `Wir haben ${amount} für ${eventName} erhalten. Danke!`,
    conditions: "Buchungsbedingungen",
    qrCodeInApp: "Den QR-Code für den Einlass findest du in der Rueda-App.",
    qrCodeInLink:
      "Den QR-Code für den Einlass zeigt dein persönlicher Link. Du bekommst ihn von der Person, die für dich gebucht hat.",
    contact: "Fragen? Schreib uns auf WhatsApp:"
  },
  it: {
    pendingTitle: "Prenotazione ricevuta",
    pendingBody: (name, eventName) =>
      `Teniamo un posto per ${name} a ${eventName}. Il primo pagamento lo conferma.`,
    confirmedTitle: "Prenotazione confermata",
    confirmedBody: (name, eventName) => `${name} ha un posto a ${eventName}. Ci vediamo in pista!`,
    receiptTitle: "Pagamento ricevuto",
    receiptBody: (amount, eventName) => `Abbiamo ricevuto ${amount} per ${eventName}. Grazie!`,
    conditions: "Condizioni di prenotazione",
    qrCodeInApp: "Il codice QR per l’ingresso è nell’app Rueda.",
    qrCodeInLink: "Il codice QR per l’ingresso è nel tuo link personale. Chiedilo a chi ha prenotato per te.",
    contact: "Domande? Scrivici su WhatsApp:"
  },
  pt: {
    pendingTitle: "Reserva recebida",
    pendingBody: (name, eventName) =>
      `Guardámos um lugar para ${name} em ${eventName}. Fica confirmado com o primeiro pagamento.`,
    confirmedTitle: "Reserva confirmada",
    confirmedBody: (name, eventName) => `${name} tem lugar em ${eventName}. Vemo-nos na pista!`,
    receiptTitle: "Pagamento recebido",
    receiptBody: (amount, eventName) => `Recebemos ${amount} para ${eventName}. Obrigado!`,
    conditions: "Condições da reserva",
    qrCodeInApp: "O código QR para a entrada está na app Rueda.",
    qrCodeInLink: "O código QR para a entrada está na tua ligação pessoal. Pede-a a quem reservou por ti.",
    contact: "Dúvidas? Escreve-nos por WhatsApp:"
  }
};
