import type { NotificationTemplates } from "../../notifications/index.ts";

export const collaboratorReplacedTexts: NotificationTemplates<{ eventName: string; name: string }> = {
  en: ({ eventName, name }) => ({
    title: "New contact for cash",
    body: `From now on, hand your cash for ${eventName} to ${name}. You can choose someone else in your booking.`
  }),
  es: ({ eventName, name }) => ({
    title: "Nuevo contacto para el efectivo",
    body: `A partir de ahora, entrega el efectivo de ${eventName} a ${name}. Puedes elegir a otra persona en tu reserva.`
  }),
  fr: ({ eventName, name }) => ({
    title: "Nouveau contact pour les espèces",
    body: `Désormais, remets tes espèces pour ${eventName} à ${name}. Tu peux choisir quelqu'un d'autre dans ta réservation.`
  }),
  de: ({ eventName, name }) => ({
    title: "Neuer Kontakt für Barzahlungen",
    body: `Gib dein Bargeld für ${eventName} ab jetzt ${name}. In deiner Buchung kannst du jemand anderen wählen.`
  }),
  it: ({ eventName, name }) => ({
    title: "Nuovo contatto per i contanti",
    body: `D'ora in poi consegna i contanti per ${eventName} a ${name}. Puoi scegliere un'altra persona nella tua prenotazione.`
  }),
  pt: ({ eventName, name }) => ({
    title: "Novo contacto para o dinheiro",
    body: `A partir de agora, entrega o dinheiro de ${eventName} a ${name}. Podes escolher outra pessoa na tua reserva.`
  })
};

export const collaboratorRemovedTexts: NotificationTemplates<string> = {
  en: (eventName) => ({
    title: "Cash payments paused",
    body: `Nobody collects cash for ${eventName} right now. Pay by card, or contact the organisers.`
  }),
  es: (eventName) => ({
    title: "Pagos en efectivo en pausa",
    body: `Ahora mismo nadie recoge efectivo para ${eventName}. Paga con tarjeta o escribe a la organización.`
  }),
  fr: (eventName) => ({
    title: "Paiements en espèces suspendus",
    body: `Personne n'encaisse d'espèces pour ${eventName} en ce moment. Paie par carte ou contacte l'organisation.`
  }),
  de: (eventName) => ({
    title: "Barzahlung pausiert",
    body: `Für ${eventName} nimmt gerade niemand Bargeld an. Zahl mit Karte oder schreib dem Team.`
  }),
  it: (eventName) => ({
    title: "Pagamenti in contanti sospesi",
    body: `Al momento nessuno raccoglie contanti per ${eventName}. Paga con carta o scrivi all'organizzazione.`
  }),
  pt: (eventName) => ({
    title: "Pagamentos em dinheiro suspensos",
    body: `De momento ninguém recebe dinheiro para ${eventName}. Paga com cartão ou contacta a organização.`
  })
};
