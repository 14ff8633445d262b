import type { NotificationTemplates } from "../../notifications/index.ts";

export const connectionRequestTexts: NotificationTemplates<{ senderName: string; eventName: string }> = {
  en: ({ senderName, eventName }) => ({
    title: "New connection request",
    body: `${senderName} wants to connect with you at ${eventName}.`
  }),
  es: ({ senderName, eventName }) => ({
    title: "Nueva solicitud de conexión",
    body: `${senderName} quiere conectar contigo en ${eventName}.`
  }),
  fr: ({ senderName, eventName }) => ({
    title: "Nouvelle demande de contact",
    body: `${senderName} veut entrer en contact avec toi à ${eventName}.`
  }),
  de: ({ senderName, eventName }) => ({
    title: "Neue Kontaktanfrage",
    body: `${senderName} möchte sich bei ${eventName} mit dir vernetzen.`
  }),
  it: ({ senderName, eventName }) => ({
    title: "Nuova richiesta di contatto",
    body: `${senderName} vuole entrare in contatto con te a ${eventName}.`
  }),
  pt: ({ senderName, eventName }) => ({
    title: "Novo pedido de ligação",
    body: `${senderName} quer ligar-se a ti em ${eventName}.`
  })
};
