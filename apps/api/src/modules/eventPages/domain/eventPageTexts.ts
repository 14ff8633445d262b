import type { Language } from "@rueda/shared/schemas/fields";

const en = {
  organiser: (name: string) => `Organised by ${name}`,
  openApp: "Open in the app",
  appHint: "You book in the Rueda app. If you don’t have it yet, install it and open this link again.",
  code: "Your link’s code, which is checked when you book:",
  accommodation: "Accommodation",
  passes: "Passes",
  full: "Full",
  bedsPerRoom: (count: number) => `${count} beds per room`,
  priceStep: (price: string, date: string, nextPrice: string) => `${price} until ${date}, then ${nextPrice}`,
  instalments: (count: number) => `Pay in up to ${count} instalments.`,
  minFirstPayment: (amount: string) =>
    `The first payment is at least ${amount}, or your total if that is less.`,
  programme: "Programme",
  moreSessions: "See the rest of the programme",
  backToEvent: "Back to the event",
  conditions: "Booking conditions",
  contact: "Contact us on WhatsApp",
  notices: {
    full: "Every place is taken. You can join the waiting list in the app.",
    closed: "Booking is closed.",
    running: "This event has started, and booking is closed.",
    finished: "This event has finished.",
    cancelled: "This event is cancelled."
  },
  notFoundTitle: "We can’t find this event",
  notFoundText: "The link may be incomplete, or the event isn’t published. Ask whoever sent it to you."
};

export const eventPageTexts: Record<Language, typeof en> = {
  en,
  es: {
    organiser: (name) => `Organiza ${name}`,
    openApp: "Abrir en la app",
    appHint:
      "Las reservas se hacen en la app Rueda. Si aún no la tienes, instálala y vuelve a abrir este enlace.",
    code: "El código de tu enlace, que se comprueba al reservar:",
    accommodation: "Alojamiento",
    passes: "Pases",
    full: "Completo",
    bedsPerRoom: (count) => `${count} camas por habitación`,
    priceStep: (price, date, nextPrice) => `${price} hasta el ${date}, después ${nextPrice}`,
    instalments: (count) => `Paga hasta en ${count} plazos.`,
    minFirstPayment: (amount) => `El primer pago es de al menos ${amount}, o tu total si es menor.`,
    programme: "Programa",
    moreSessions: "Ver el resto del programa",
    backToEvent: "Volver al evento",
    conditions: "Condiciones de reserva",
    contact: "Escríbenos por WhatsApp",
    notices: {
      full: "No quedan plazas. Puedes apuntarte a la lista de espera en la app.",
      closed: "Las reservas están cerradas.",
      running: "Este evento ya ha empezado y las reservas están cerradas.",
      finished: "Este evento ya ha terminado.",
      cancelled: "Este evento está cancelado."
    },
    notFoundTitle: "No encontramos este evento",
    notFoundText:
      "Puede que el enlace esté incompleto o que el evento no esté publicado. Pregunta a quien te lo envió."
  },
  fr: {
    organiser: (name) => `Organisé par ${name}`,
    openApp: "Ouvrir dans l’app",
    appHint: "On réserve dans l’app Rueda. Si tu ne l’as pas encore, installe-la puis rouvre ce lien.",
    code: "Le code de ton lien, vérifié à la réservation :",
    accommodation: "Hébergement",
    passes: "Pass",
    full: "Complet",
    bedsPerRoom: (count) => `${count} lits par chambre`,
    priceStep: (price, date, nextPrice) => `${price} jusqu’au ${date}, puis ${nextPrice}`,
    instalments: (count) => `Paiement jusqu’en ${count} fois.`,
    minFirstPayment: (amount) =>
      `Le premier paiement est d’au moins ${amount}, ou ton total s’il est inférieur.`,
    programme: "Programme",
    moreSessions: "Voir la suite du programme",
    backToEvent: "Retour à l’événement",
    conditions: "Conditions de réservation",
    contact: "Nous écrire sur WhatsApp",
    notices: {
      full: "Tout est complet. Tu peux t’inscrire sur la liste d’attente dans l’app.",
      closed: "Les réservations sont fermées.",
      running: "Cet événement a commencé et les réservations sont fermées.",
      finished: "Cet événement est terminé.",
      cancelled: "Cet événement est annulé."
    },
    notFoundTitle: "Événement introuvable",
    notFoundText:
      "Le lien est peut-être incomplet, ou l’événement n’est pas publié. Demande à la personne qui te l’a envoyé."
  },
  de: {
    organiser: (name) => `Veranstaltet von ${name}`,
    openApp: "In der App öffnen",
    appHint:
      "Gebucht wird in der Rueda-App. Hast du sie noch nicht, installiere sie und öffne diesen Link noch einmal.",
    code: "Der Code aus deinem Link, der beim Buchen geprüft wird:",
    accommodation: "Unterkunft",
    passes: "Pässe",
    full: "Ausgebucht",
    bedsPerRoom: (count) => `${count} Betten pro Zimmer`,
    priceStep: (price, date, nextPrice) => `${price} bis ${date}, danach ${nextPrice}`,
    instalments: (count) => `Zahle in bis zu ${count} Raten.`,
    minFirstPayment: (amount) =>
      `Die erste Zahlung beträgt mindestens ${amount} oder deinen Gesamtpreis, falls er niedriger ist.`,
    programme: "Programm",
    moreSessions: "Restliches Programm ansehen",
    backToEvent: "Zurück zum Event",
    conditions: "Buchungsbedingungen",
    contact: "Schreib uns auf WhatsApp",
    notices: {
      full: "Alle Plätze sind vergeben. In der App kannst du dich auf die Warteliste setzen.",
      closed: "Die Buchung ist geschlossen.",
      running: "Dieses Event hat begonnen, und die Buchung ist geschlossen.",
      finished: "Dieses Event ist vorbei.",
      cancelled: "Dieses Event ist abgesagt."
    },
    notFoundTitle: "Event nicht gefunden",
    notFoundText:
      "Der Link ist vielleicht unvollständig, oder das Event ist nicht veröffentlicht. Frag die Person, die ihn dir geschickt hat."
  },
  it: {
    organiser: (name) => `Organizza ${name}`,
    openApp: "Apri nell’app",
    appHint: "Si prenota nell’app Rueda. Se non l’hai ancora, installala e riapri questo link.",
    code: "Il codice del tuo link, verificato quando prenoti:",
    accommodation: "Alloggio",
    passes: "Pass",
    full: "Completo",
    bedsPerRoom: (count) => `${count} letti per camera`,
    priceStep: (price, date, nextPrice) => `${price} fino al giorno ${date}, poi ${nextPrice}`,
    instalments: (count) => `Paga fino a ${count} rate.`,
    minFirstPayment: (amount) => `Il primo pagamento è di almeno ${amount}, o il tuo totale se è inferiore.`,
    programme: "Programma",
    moreSessions: "Vedi il resto del programma",
    backToEvent: "Torna all’evento",
    conditions: "Condizioni di prenotazione",
    contact: "Scrivici su WhatsApp",
    notices: {
      full: "I posti sono esauriti. Puoi metterti in lista d’attesa nell’app.",
      closed: "Le prenotazioni sono chiuse.",
      running: "Questo evento è iniziato e le prenotazioni sono chiuse.",
      finished: "Questo evento è terminato.",
      cancelled: "Questo evento è annullato."
    },
    notFoundTitle: "Non troviamo questo evento",
    notFoundText:
      "Il link potrebbe essere incompleto, o l’evento non è pubblicato. Chiedi a chi te l’ha inviato."
  },
  pt: {
    organiser: (name) => `Organizado por ${name}`,
    openApp: "Abrir na app",
    appHint:
      "As reservas fazem-se na app Rueda. Se ainda não a tens, instala-a e volta a abrir esta ligação.",
    code: "O código da tua ligação, verificado ao reservar:",
    accommodation: "Alojamento",
    passes: "Passes",
    full: "Esgotado",
    bedsPerRoom: (count) => `${count} camas por quarto`,
    priceStep: (price, date, nextPrice) => `${price} até ${date}, depois ${nextPrice}`,
    instalments: (count) => `Paga em até ${count} prestações.`,
    minFirstPayment: (amount) =>
      `O primeiro pagamento é de pelo menos ${amount}, ou o teu total se for inferior.`,
    programme: "Programa",
    moreSessions: "Ver o resto do programa",
    backToEvent: "Voltar ao evento",
    conditions: "Condições de reserva",
    contact: "Fala connosco no WhatsApp",
    notices: {
      full: "Já não há lugares. Podes entrar na lista de espera na app.",
      closed: "As reservas estão fechadas.",
      running: "Este evento já começou e as reservas estão fechadas.",
      finished: "Este evento já terminou.",
      cancelled: "Este evento foi cancelado."
    },
    notFoundTitle: "Não encontramos este evento",
    notFoundText:
      "A ligação pode estar incompleta, ou o evento não está publicado. Pergunta a quem ta enviou."
  }
};
