import type { Language } from "@rueda/shared/schemas/fields";

const englishTexts = {
  title: "Your details",
  privacy: "The organisers and whoever booked for you can read your answers. This page never shows them.",
  answered: "Answered. Fill it in only to change it.",
  missing: "The organisers need this.",
  optional: "Optional",
  submit: "Save",
  saved: "Saved. Thank you!",
  closed: "Nothing was saved: the last day to change these answers has passed.",
  refused: "Nothing was saved. Check your answers and try again."
};

export const answerFormTexts: Record<Language, typeof englishTexts> = {
  en: englishTexts,
  es: {
    title: "Tus datos",
    privacy:
      "La organización y quien te hizo la reserva pueden leer tus respuestas. Esta página nunca las muestra.",
    answered: "Respondida. Rellénala solo para cambiarla.",
    missing: "La organización necesita este dato.",
    optional: "Opcional",
    submit: "Guardar",
    saved: "Guardado. ¡Gracias!",
    closed: "No se ha guardado nada: ya ha pasado el último día para cambiar estas respuestas.",
    refused: "No se ha guardado nada. Revisa tus respuestas e inténtalo de nuevo."
  },
  fr: {
    title: "Tes informations",
    privacy:
      "L'organisation et la personne qui a réservé pour toi peuvent lire tes réponses. Cette page ne les affiche jamais.",
    answered: "Déjà répondu. Ne remplis que pour modifier.",
    missing: "L'organisation en a besoin.",
    optional: "Facultatif",
    submit: "Enregistrer",
    saved: "Enregistré. Merci !",
    closed: "Rien n'a été enregistré : le dernier jour pour modifier ces réponses est passé.",
    refused: "Rien n'a été enregistré. Vérifie tes réponses et réessaie."
  },
  de: {
    title: "Deine Angaben",
    privacy:
      "Das Team und die Person, die für dich gebucht hat, können deine Antworten lesen. Diese Seite zeigt sie nie an.",
    answered: "Beantwortet. Nur zum Ändern ausfüllen.",
    missing: "Das Team braucht diese Angabe.",
    optional: "Optional",
    submit: "Speichern",
    saved: "Gespeichert. Danke!",
    closed: "Nichts wurde gespeichert: Die Frist zum Ändern dieser Antworten ist abgelaufen.",
    refused: "Nichts wurde gespeichert. Prüfe deine Antworten und versuch es noch einmal."
  },
  it: {
    title: "I tuoi dati",
    privacy:
      "L'organizzazione e chi ha prenotato per te possono leggere le tue risposte. Questa pagina non le mostra mai.",
    answered: "Hai già risposto. Compila solo per cambiare.",
    missing: "All'organizzazione serve questo dato.",
    optional: "Facoltativo",
    submit: "Salva",
    saved: "Salvato. Grazie!",
    closed: "Non è stato salvato nulla: l'ultimo giorno per cambiare queste risposte è passato.",
    refused: "Non è stato salvato nulla. Controlla le risposte e riprova."
  },
  pt: {
    title: "Os teus dados",
    privacy: "A organização e quem reservou por ti podem ler as tuas respostas. Esta página nunca as mostra.",
    answered: "Respondida. Preenche só para alterar.",
    missing: "A organização precisa deste dado.",
    optional: "Opcional",
    submit: "Guardar",
    saved: "Guardado. Obrigado!",
    closed: "Nada foi guardado: já passou o último dia para alterar estas respostas.",
    refused: "Nada foi guardado. Verifica as respostas e tenta novamente."
  }
};
