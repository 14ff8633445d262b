import type { CreateQuestionRequest, Question, QuestionPreset } from "@rueda/shared/schemas/questions";

import { createValidationError } from "../../../appError.ts";

type QuestionFields = Omit<Question, "id" | "eventId" | "version">;

const defaultFields = {
  preset: null,
  label: "",
  choices: [],
  isRequired: false,
  requiresBed: false,
  roomOptionIds: []
};

/** A Spanish hotel must register each guest's identity, so those presets are required by default. */
const fieldsByPreset: Record<QuestionPreset, Pick<Question, "type"> & Partial<QuestionFields>> = {
  id_number: { type: "text", isRequired: true },
  birth_date: { type: "date", isRequired: true },
  nationality: { type: "text", isRequired: true },
  diet: {
    type: "choice",
    choices: ["none", "vegetarian", "vegan", "gluten_free", "lactose_free", "no_pork", "other"]
  }
};

/** Refuses a `label` or `choices` that a question with this `type` and `preset` cannot have. */
export function requireEditableWording(
  { type, preset }: Pick<Question, "type" | "preset">,
  { label, choices }: Pick<CreateQuestionRequest, "label" | "choices">
): void {
  if (label && preset)
    throw createValidationError([{ field: "label", message: `is fixed by preset ${preset}` }]);
  if (choices && (preset || type !== "choice")) {
    throw createValidationError([{ field: "choices", message: "requires type choice without a preset" }]);
  }
}

export function buildQuestion({
  preset,
  type,
  ...request
}: Omit<CreateQuestionRequest, "id">): QuestionFields {
  if (preset) {
    const presetFields = { ...defaultFields, ...fieldsByPreset[preset], preset, requiresBed: true };
    requireEditableWording(presetFields, request);
    return { ...presetFields, ...request };
  }

  if (!type || !request.label) {
    throw createValidationError([
      { field: type ? "label" : "type", message: "is required without a preset" }
    ]);
  }
  if (type === "choice" && !request.choices) {
    throw createValidationError([{ field: "choices", message: "is required for type choice" }]);
  }
  requireEditableWording({ type, preset: null }, request);
  return { ...defaultFields, ...request, type };
}
