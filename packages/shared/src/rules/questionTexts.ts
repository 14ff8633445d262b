// The app, the page of an access link and the exports share these texts.
import type { DanceRole } from "../schemas/danceRoles.ts";
import type { Language } from "../schemas/fields.ts";
import type { Question, QuestionPreset } from "../schemas/questions.ts";

export const danceRoleTexts: Record<Language, Record<DanceRole | "title", string>> = {
  en: { title: "Dance role", leader: "Leader", follower: "Follower", both: "Both" },
  es: { title: "Rol de baile", leader: "Leader", follower: "Follower", both: "Ambos" },
  fr: { title: "Rôle de danse", leader: "Leader", follower: "Follower", both: "Les deux" },
  de: { title: "Tanzrolle", leader: "Leader", follower: "Follower", both: "Beides" },
  it: { title: "Ruolo di ballo", leader: "Leader", follower: "Follower", both: "Entrambi" },
  pt: { title: "Papel na dança", leader: "Leader", follower: "Follower", both: "Ambos" }
};

const presetLabels: Record<Language, Record<QuestionPreset, string>> = {
  en: {
    id_number: "ID or passport number",
    birth_date: "Date of birth",
    nationality: "Nationality",
    diet: "Diet"
  },
  es: {
    id_number: "DNI, NIE o pasaporte",
    birth_date: "Fecha de nacimiento",
    nationality: "Nacionalidad",
    diet: "Dieta"
  },
  fr: {
    id_number: "N° de pièce d'identité ou de passeport",
    birth_date: "Date de naissance",
    nationality: "Nationalité",
    diet: "Régime alimentaire"
  },
  de: {
    id_number: "Ausweis- oder Passnummer",
    birth_date: "Geburtsdatum",
    nationality: "Staatsangehörigkeit",
    diet: "Ernährung"
  },
  it: {
    id_number: "Numero di documento o passaporto",
    birth_date: "Data di nascita",
    nationality: "Nazionalità",
    diet: "Dieta"
  },
  pt: {
    id_number: "N.º de identificação ou passaporte",
    birth_date: "Data de nascimento",
    nationality: "Nacionalidade",
    diet: "Dieta"
  }
};

const choiceLabels: Record<Language, Record<string, string>> = {
  en: {
    yes: "Yes",
    no: "No",
    none: "No special diet",
    vegetarian: "Vegetarian",
    vegan: "Vegan",
    gluten_free: "Gluten-free",
    lactose_free: "Lactose-free",
    no_pork: "No pork",
    other: "Other"
  },
  es: {
    yes: "Sí",
    no: "No",
    none: "Sin dieta especial",
    vegetarian: "Vegetariana",
    vegan: "Vegana",
    gluten_free: "Sin gluten",
    lactose_free: "Sin lactosa",
    no_pork: "Sin cerdo",
    other: "Otra"
  },
  fr: {
    yes: "Oui",
    no: "Non",
    none: "Aucun régime",
    vegetarian: "Végétarien",
    vegan: "Végan",
    gluten_free: "Sans gluten",
    lactose_free: "Sans lactose",
    no_pork: "Sans porc",
    other: "Autre"
  },
  de: {
    yes: "Ja",
    no: "Nein",
    none: "Keine Einschränkung",
    vegetarian: "Vegetarisch",
    vegan: "Vegan",
    gluten_free: "Glutenfrei",
    lactose_free: "Laktosefrei",
    no_pork: "Kein Schweinefleisch",
    other: "Andere"
  },
  it: {
    yes: "Sì",
    no: "No",
    none: "Nessuna dieta",
    vegetarian: "Vegetariana",
    vegan: "Vegana",
    gluten_free: "Senza glutine",
    lactose_free: "Senza lattosio",
    no_pork: "Senza maiale",
    other: "Altra"
  },
  pt: {
    yes: "Sim",
    no: "Não",
    none: "Sem dieta especial",
    vegetarian: "Vegetariana",
    vegan: "Vegana",
    gluten_free: "Sem glúten",
    lactose_free: "Sem lactose",
    no_pork: "Sem porco",
    other: "Outra"
  }
};

export function formatQuestionLabel(
  { preset, label }: Pick<Question, "preset" | "label">,
  language: Language
): string {
  return preset ? presetLabels[language][preset] : label;
}

/** Translates yes, no and the choices of a preset. Returns any other `value` unchanged. */
export function translateAnswer({ type, preset }: Question, value: string, language: Language): string {
  const isKey = type === "yes_no" || (type === "choice" && preset !== null);
  return (isKey && choiceLabels[language][value]) || value;
}
