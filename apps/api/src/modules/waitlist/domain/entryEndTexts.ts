import type { NotificationTemplates } from "../../notifications/index.ts";

export const holdExpiredTexts: NotificationTemplates<string> = {
  en: (eventName) => ({
    title: "Your held place has lapsed",
    body: `The time to book your place at ${eventName} has run out, and you're no longer on the waiting list.`
  }),
  es: (eventName) => ({
    title: "Tu plaza ha caducado",
    body: `Se acabó el tiempo para reservar tu plaza en ${eventName} y ya no estás en la lista de espera.`
  }),
  fr: (eventName) => ({
    title: "Ta place n'est plus gardée",
    body: `Le délai pour réserver ta place à ${eventName} est écoulé et tu n'es plus sur la liste d'attente.`
  }),
  de: (eventName) => ({
    title: "Dein Platz ist verfallen",
    body: `Die Frist für deinen Platz bei ${eventName} ist abgelaufen. Du stehst nicht mehr auf der Warteliste.`
  }),
  it: (eventName) => ({
    title: "Il tuo posto è scaduto",
    body: `Il tempo per prenotare il tuo posto a ${eventName} è finito e non sei più in lista d'attesa.`
  }),
  pt: (eventName) => ({
    title: "O teu lugar expirou",
    body: `Acabou o tempo para reservares o teu lugar em ${eventName} e já não estás na lista de espera.`
  })
};

export const entryRemovedTexts: NotificationTemplates<string> = {
  en: (eventName) => ({
    title: "Removed from the waiting list",
    body: `The organisers took you off the waiting list for ${eventName}, so no place is held for you.`
  }),
  es: (eventName) => ({
    title: "Fuera de la lista de espera",
    body: `La organización te ha quitado de la lista de espera de ${eventName}, así que no te guardamos plaza.`
  }),
  fr: (eventName) => ({
    title: "Retrait de la liste d'attente",
    body: `L'organisation a retiré ton nom de la liste d'attente de ${eventName} : aucune place ne t'est gardée.`
  }),
  de: (eventName) => ({
    title: "Von der Warteliste entfernt",
    body: `Das Team hat dich von der Warteliste für ${eventName} genommen. Für dich ist kein Platz reserviert.`
  }),
  it: (eventName) => ({
    title: "Fuori dalla lista d'attesa",
    body: `L'organizzazione ha tolto il tuo nome dalla lista d'attesa di ${eventName}, quindi non ti teniamo un posto.`
  }),
  pt: (eventName) => ({
    title: "Fora da lista de espera",
    body: `A organização retirou-te da lista de espera de ${eventName}, por isso não tens lugar guardado.`
  })
};

export const waitlistClosedTexts: NotificationTemplates<string> = {
  en: (eventName) => ({
    title: "The waiting list has closed",
    body: `What you were waiting for at ${eventName} is no longer on sale.`
  }),
  es: (eventName) => ({
    title: "La lista de espera se ha cerrado",
    body: `Lo que esperabas en ${eventName} ya no está a la venta.`
  }),
  fr: (eventName) => ({
    title: "La liste d'attente est fermée",
    body: `Ce que tu attendais à ${eventName} n'est plus en vente.`
  }),
  de: (eventName) => ({
    title: "Die Warteliste ist geschlossen",
    body: `Worauf du bei ${eventName} gewartet hast, ist nicht mehr im Verkauf.`
  }),
  it: (eventName) => ({
    title: "La lista d'attesa è chiusa",
    body: `Ciò che aspettavi a ${eventName} non è più in vendita.`
  }),
  pt: (eventName) => ({
    title: "A lista de espera fechou",
    body: `O que esperavas em ${eventName} já não está à venda.`
  })
};
