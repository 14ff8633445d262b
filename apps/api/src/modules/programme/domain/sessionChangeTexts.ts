import type { Language } from "@rueda/shared/schemas/fields";

const en = {
  singleTitle: "A session you starred has changed",
  multipleTitle: (count: number) => `${count} sessions you starred have changed`,
  moved: (title: string, start: string, room: string) => `${title}: now ${start}, ${room}`,
  deleted: (title: string) => `${title}: no longer in the programme`,
  remainder: (count: number) => `And ${count} more. Check the programme.`
};

export const sessionChangeTexts: Record<Language, typeof en> = {
  en,
  es: {
    singleTitle: "Ha cambiado una de tus sesiones favoritas",
    multipleTitle: (count) => `Han cambiado ${count} de tus sesiones favoritas`,
    moved: (title, start, room) => `${title}: ahora ${start}, ${room}`,
    deleted: (title) => `${title}: ya no está en el programa`,
    remainder: (count) => `Y ${count} más. Revisa el programa.`
  },
  fr: {
    singleTitle: "Un de tes favoris a changé",
    multipleTitle: (count) => `${count} de tes favoris ont changé`,
    moved: (title, start, room) => `${title} : désormais ${start}, ${room}`,
    deleted: (title) => `${title} : n'est plus au programme`,
    remainder: (count) => `Et ${count} de plus. Consulte le programme.`
  },
  de: {
    singleTitle: "Einer deiner Favoriten hat sich geändert",
    multipleTitle: (count) => `${count} deiner Favoriten haben sich geändert`,
    moved: (title, start, room) => `${title}: jetzt ${start}, ${room}`,
    deleted: (title) => `${title}: nicht mehr im Programm`,
    remainder: (count) => `Und ${count} mehr. Sieh im Programm nach.`
  },
  it: {
    singleTitle: "Uno dei tuoi preferiti è cambiato",
    multipleTitle: (count) => `${count} dei tuoi preferiti sono cambiati`,
    moved: (title, start, room) => `${title}: ora ${start}, ${room}`,
    deleted: (title) => `${title}: non è più in programma`,
    remainder: (count) => `E ancora ${count}. Controlla il programma.`
  },
  pt: {
    singleTitle: "Uma das tuas sessões favoritas mudou",
    multipleTitle: (count) => `${count} das tuas sessões favoritas mudaram`,
    moved: (title, start, room) => `${title}: agora ${start}, ${room}`,
    deleted: (title) => `${title}: já não está no programa`,
    remainder: (count) => `E mais ${count}. Consulta o programa.`
  }
};
