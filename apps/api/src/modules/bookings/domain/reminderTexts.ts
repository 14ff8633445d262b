import type { NotificationTemplates } from "../../notifications/index.ts";

type ReminderTemplates = NotificationTemplates<{ amount: string; date: string; eventName: string }>;

export const dueReminderTexts: ReminderTemplates = {
  en: ({ amount, date, eventName }) => ({
    title: "Instalment due soon",
    body: `${amount} for ${eventName} is due on ${date}.`
  }),
  es: ({ amount, date, eventName }) => ({
    title: "Tu plazo vence pronto",
    body: `Tu plazo de ${amount} para ${eventName} vence el ${date}.`
  }),
  fr: ({ amount, date, eventName }) => ({
    title: "Échéance à venir",
    body: `Ton versement de ${amount} pour ${eventName} est dû le ${date}.`
  }),
  de: ({ amount, date, eventName }) => ({
    title: "Rate bald fällig",
    body: `Deine Rate von ${amount} für ${eventName} ist am ${date} fällig.`
  }),
  it: ({ amount, date, eventName }) => ({
    title: "Rata in scadenza",
    body: `La tua rata di ${amount} per ${eventName} scade il giorno ${date}.`
  }),
  pt: ({ amount, date, eventName }) => ({
    title: "Prestação a vencer",
    body: `A tua prestação de ${amount} para ${eventName} vence a ${date}.`
  })
};

export const overdueReminderTexts: ReminderTemplates = {
  en: ({ amount, date, eventName }) => ({
    title: "Instalment overdue",
    body: `${amount} for ${eventName} was due on ${date}.`
  }),
  es: ({ amount, date, eventName }) => ({
    title: "Plazo vencido",
    body: `Tu plazo de ${amount} para ${eventName} venció el ${date}.`
  }),
  fr: ({ amount, date, eventName }) => ({
    title: "Échéance dépassée",
    body: `Ton versement de ${amount} pour ${eventName} était dû le ${date}.`
  }),
  de: ({ amount, date, eventName }) => ({
    title: "Rate überfällig",
    body: `Deine Rate von ${amount} für ${eventName} war am ${date} fällig.`
  }),
  it: ({ amount, date, eventName }) => ({
    title: "Rata scaduta",
    body: `La tua rata di ${amount} per ${eventName} è scaduta il giorno ${date}.`
  }),
  pt: ({ amount, date, eventName }) => ({
    title: "Prestação em atraso",
    body: `A tua prestação de ${amount} para ${eventName} venceu a ${date}.`
  })
};
