import type { Language } from "@rueda/shared/schemas/fields";

type ResetEmailText = (code: string, minutes: number) => { subject: string; text: string };

export const resetEmailTexts: Record<Language, ResetEmailText> = {
  en: (code, minutes) => ({
    subject: "Your Rueda code",
    text: `Enter ${code} in Rueda to choose a new password. The code is valid for ${minutes} minutes.\n\nIf you didn't ask for it, you can ignore this e-mail.`
  }),
  es: (code, minutes) => ({
    subject: "Tu código de Rueda",
    text: `Escribe ${code} en Rueda para elegir una contraseña nueva. El código vale durante ${minutes} minutos.\n\nSi no lo has pedido, puedes ignorar este correo.`
  }),
  fr: (code, minutes) => ({
    subject: "Ton code Rueda",
    text: `Saisis ${code} dans Rueda pour choisir un nouveau mot de passe. Le code est valable ${minutes} minutes.\n\nSi tu n'as rien demandé, ignore cet e-mail.`
  }),
  de: (code, minutes) => ({
    subject: "Dein Rueda-Code",
    text: `Gib ${code} in Rueda ein, um ein neues Passwort zu wählen. Der Code gilt ${minutes} Minuten.\n\nWenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.`
  }),
  it: (code, minutes) => ({
    subject: "Il tuo codice Rueda",
    text: `Inserisci ${code} in Rueda per scegliere una nuova password. Il codice vale ${minutes} minuti.\n\nSe non l'hai richiesto, puoi ignorare questa e-mail.`
  }),
  pt: (code, minutes) => ({
    subject: "O teu código Rueda",
    text: `Introduz ${code} na Rueda para escolheres uma nova palavra-passe. O código é válido durante ${minutes} minutos.\n\nSe não o pediste, podes ignorar este e-mail.`
  })
};
