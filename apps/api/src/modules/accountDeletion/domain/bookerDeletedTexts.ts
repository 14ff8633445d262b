import type { NotificationTemplates } from "../../notifications/index.ts";

export const bookerDeletedTexts: NotificationTemplates<string> = {
  en: (eventName) => ({
    title: "Now managed by the organisers",
    body: `Whoever made this booking for ${eventName} has deleted their account. The booking stays, and the organisers now look after it.`
  }),
  es: (eventName) => ({
    title: "Ahora la gestiona la organización",
    body: `Quien hizo esta reserva para ${eventName} ha eliminado su cuenta. La reserva se mantiene y ahora se ocupa de ella la organización.`
  }),
  fr: (eventName) => ({
    title: "Désormais gérée par l’organisation",
    body: `La personne qui a fait cette réservation pour ${eventName} a supprimé son compte. La réservation reste, et l’organisation s’en occupe désormais.`
  }),
  de: (eventName) => ({
    title: "Jetzt vom Team betreut",
    body: `Die Person, die diese Buchung für ${eventName} gemacht hat, hat ihr Konto gelöscht. Die Buchung bleibt bestehen, und das Team kümmert sich jetzt darum.`
  }),
  it: (eventName) => ({
    title: "Ora la gestisce l’organizzazione",
    body: `Chi ha fatto questa prenotazione per ${eventName} ha eliminato il suo account. La prenotazione resta e ora se ne occupa l’organizzazione.`
  }),
  pt: (eventName) => ({
    title: "Agora gerida pela organização",
    body: `Quem fez esta reserva para ${eventName} eliminou a conta. A reserva mantém-se e passa a ser tratada pela organização.`
  })
};
