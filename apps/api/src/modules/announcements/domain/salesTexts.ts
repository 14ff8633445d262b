import type { NotificationTemplates } from "../../notifications/index.ts";

export const salesOpenedTexts: NotificationTemplates<{ eventName: string; city: string; days: string }> = {
  en: ({ eventName, city, days }) => ({
    title: "Now on sale",
    body: `You can now book ${eventName}: ${city}, ${days}.`
  }),
  es: ({ eventName, city, days }) => ({
    title: "Ya a la venta",
    body: `Ya puedes reservar ${eventName}: ${city}, ${days}.`
  }),
  fr: ({ eventName, city, days }) => ({
    title: "Les ventes sont ouvertes",
    body: `Tu peux réserver ${eventName} : ${city}, ${days}.`
  }),
  de: ({ eventName, city, days }) => ({
    title: "Der Verkauf hat begonnen",
    body: `Du kannst ${eventName} jetzt buchen: ${city}, ${days}.`
  }),
  it: ({ eventName, city, days }) => ({
    title: "Vendite aperte",
    body: `Ora puoi prenotare ${eventName}: ${city}, ${days}.`
  }),
  pt: ({ eventName, city, days }) => ({
    title: "Já à venda",
    body: `Já podes reservar ${eventName}: ${city}, ${days}.`
  })
};
