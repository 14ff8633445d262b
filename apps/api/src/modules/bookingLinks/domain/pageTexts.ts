import type { Language } from "@rueda/shared/schemas/fields";

const en = {
  qrCode: "QR code for entry",
  qrCodeHint: "Show this at the door. Take a screenshot, in case there's no signal.",
  pendingHint: "This code works at the door once the first payment is in.",
  inactive: "This booking is no longer active, so it has no QR code.",
  receipts: "Receipts",
  programme: "Programme",
  claimTitle: "Want it in the app?",
  claimText:
    "With the Rueda app you also get the map, the chat and a QR code that works offline. This link then stops working.",
  claimButton: "Open in the app",
  claimCodeHint: "Or choose “Someone booked for me” in My bookings and type this code:",
  invalidTitle: "This link doesn't work",
  invalidText:
    "If you added the booking to the Rueda app, you'll find it there. Otherwise, ask whoever booked for you for a new link.",
  throttledTitle: "Too many attempts",
  throttledText: "Try again in a few minutes, or from another network."
};

export const pageTexts: Record<Language, typeof en> = {
  en,
  es: {
    qrCode: "Código QR de entrada",
    qrCodeHint: "Enséñalo en la puerta. Haz una captura por si no hay cobertura.",
    pendingHint: "Este código valdrá en la puerta cuando llegue el primer pago.",
    inactive: "Esta reserva ya no está activa y no tiene código QR.",
    receipts: "Recibos",
    programme: "Programa",
    claimTitle: "¿La quieres en la app?",
    claimText:
      "Con la app Rueda tienes además el mapa, el chat y un código QR que funciona sin conexión. Este enlace dejará de funcionar.",
    claimButton: "Abrir en la app",
    claimCodeHint: "O elige «Alguien ha reservado por mí» en Mis reservas y escribe este código:",
    invalidTitle: "Este enlace no funciona",
    invalidText:
      "Si añadiste la reserva a la app Rueda, la encontrarás allí. Si no, pide un enlace nuevo a quien reservó por ti.",
    throttledTitle: "Demasiados intentos",
    throttledText: "Vuelve a intentarlo en unos minutos o desde otra red."
  },
  fr: {
    qrCode: "Code QR d’entrée",
    qrCodeHint: "Montre-le à l’entrée. Fais une capture d’écran, au cas où il n’y aurait pas de réseau.",
    pendingHint: "Ce code sera valable à l’entrée dès le premier paiement reçu.",
    inactive: "Cette réservation n’est plus active et n’a donc pas de code QR.",
    receipts: "Reçus",
    programme: "Programme",
    claimTitle: "Tu la veux dans l’appli ?",
    claimText:
      "Avec l’appli Rueda, tu as aussi la carte, le chat et un code QR qui marche hors ligne. Ce lien ne fonctionnera alors plus.",
    claimButton: "Ouvrir dans l’appli",
    claimCodeHint: "Ou choisis « Quelqu’un a réservé pour moi » dans Mes réservations et saisis ce code :",
    invalidTitle: "Ce lien ne fonctionne pas",
    invalidText:
      "Si tu as ajouté la réservation à l’appli Rueda, tu l’y trouveras. Sinon, demande un nouveau lien à la personne qui a réservé pour toi.",
    throttledTitle: "Trop de tentatives",
    throttledText: "Réessaie dans quelques minutes ou depuis un autre réseau."
  },
  de: {
    qrCode: "QR-Code für den Einlass",
    qrCodeHint: "Zeig ihn am Einlass. Mach einen Screenshot, falls du keinen Empfang hast.",
    pendingHint: "Dieser Code gilt am Einlass, sobald die erste Zahlung da ist.",
    inactive: "Diese Buchung ist nicht mehr aktiv und hat keinen QR-Code.",
    receipts: "Quittungen",
    programme: "Programm",
    claimTitle: "Lieber in der App?",
    claimText:
      "Mit der Rueda-App hast du auch Karte, Chat und einen QR-Code, der offline funktioniert. Dieser Link gilt dann nicht mehr.",
    claimButton: "In der App öffnen",
    claimCodeHint: "Oder wähle „Jemand hat für mich gebucht“ unter Meine Buchungen und gib diesen Code ein:",
    invalidTitle: "Dieser Link funktioniert nicht",
    invalidText:
      "Wenn du die Buchung in die Rueda-App übernommen hast, findest du sie dort. Sonst bitte die Person, die für dich gebucht hat, um einen neuen Link.",
    throttledTitle: "Zu viele Versuche",
    throttledText: "Versuch es in ein paar Minuten oder in einem anderen Netz noch einmal."
  },
  it: {
    qrCode: "Codice QR d’ingresso",
    qrCodeHint: "Mostralo all’ingresso. Fai uno screenshot, nel caso non ci sia campo.",
    pendingHint: "Questo codice varrà all’ingresso dopo il primo pagamento.",
    inactive: "Questa prenotazione non è più attiva e non ha un codice QR.",
    receipts: "Ricevute",
    programme: "Programma",
    claimTitle: "La vuoi nell’app?",
    claimText:
      "Con l’app Rueda hai anche la mappa, la chat e un codice QR che funziona offline. Questo link smetterà di funzionare.",
    claimButton: "Apri nell’app",
    claimCodeHint:
      "Oppure scegli «Qualcuno ha prenotato per me» in Le mie prenotazioni e scrivi questo codice:",
    invalidTitle: "Questo link non funziona",
    invalidText:
      "Se hai aggiunto la prenotazione all’app Rueda, la trovi lì. Altrimenti chiedi un nuovo link a chi ha prenotato per te.",
    throttledTitle: "Troppi tentativi",
    throttledText: "Riprova tra qualche minuto o da un’altra rete."
  },
  pt: {
    qrCode: "Código QR de entrada",
    qrCodeHint: "Mostra-o à entrada. Faz uma captura de ecrã, para o caso de não haver rede.",
    pendingHint: "Este código é válido à entrada depois do primeiro pagamento.",
    inactive: "Esta reserva já não está ativa e não tem código QR.",
    receipts: "Recibos",
    programme: "Programa",
    claimTitle: "Queres a reserva na app?",
    claimText:
      "Com a app Rueda tens também o mapa, o chat e um código QR que funciona sem rede. Esta ligação deixa então de funcionar.",
    claimButton: "Abrir na app",
    claimCodeHint: "Ou escolhe «Alguém reservou por mim» em As minhas reservas e escreve este código:",
    invalidTitle: "Esta ligação não funciona",
    invalidText:
      "Se adicionaste a reserva à app Rueda, está lá. Caso contrário, pede uma nova ligação a quem reservou por ti.",
    throttledTitle: "Demasiadas tentativas",
    throttledText: "Tenta de novo daqui a uns minutos ou noutra rede."
  }
};
