import type { NotificationTemplates } from "../../notifications/index.ts";

export const offerTexts: NotificationTemplates<{ eventName: string; hours: number }> = {
  en: ({ eventName, hours }) => ({
    title: "A place is free",
    body: `We're holding a place at ${eventName} for you for ${hours} hours. Book it before it passes on.`
  }),
  es: ({ eventName, hours }) => ({
    title: "Hay una plaza libre",
    body: `Te guardamos una plaza en ${eventName} durante ${hours} horas. Resérvala antes de que pase a otra persona.`
  }),
  fr: ({ eventName, hours }) => ({
    title: "Une place s'est libérée",
    body: `Nous te gardons une place à ${eventName} pendant ${hours} heures. Réserve-la avant qu'elle passe à quelqu'un d'autre.`
  }),
  de: ({ eventName, hours }) => ({
    title: "Ein Platz ist frei",
    body: `Wir halten dir ${hours} Stunden lang einen Platz bei ${eventName} frei. Buche ihn, bevor er weitergeht.`
  }),
  it: ({ eventName, hours }) => ({
    title: "Si è liberato un posto",
    body: `Ti teniamo un posto a ${eventName} per ${hours} ore. Prenotalo prima che passi a un'altra persona.`
  }),
  pt: ({ eventName, hours }) => ({
    title: "Há um lugar livre",
    body: `Guardamos-te um lugar em ${eventName} durante ${hours} horas. Reserva-o antes que passe a outra pessoa.`
  })
};
