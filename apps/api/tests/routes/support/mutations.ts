import { cloneDeep, isPlainObject } from "es-toolkit";
import { set } from "es-toolkit/compat";
import * as fc from "fast-check";
import { z } from "zod";

export const SEED = 20_270_115;
const RANDOM_RUN_COUNT = 20;
const UNKNOWN_ID = "5f0c2f0e-7b1a-4c53-9d57-0a4f3c1e8b26";

const valuesForAnyField = [
  undefined,
  null,
  true,
  [],
  {},
  -1,
  2 ** 31,
  1e308,
  "",
  "a\0b",
  "\ud800",
  "a".repeat(8_000)
];

const valuesByFormat = {
  uuid: [UNKNOWN_ID],
  date: ["2027-02-30", "0000-01-01", "2000-01-01", "2099-12-31"],
  "date-time": ["0000-01-01T00:00:00Z", "2000-01-01T00:00:00+23:59", "2099-12-31T23:59:59-14:00"]
};

/** The values at and just past the limits that a JSON Schema declares. */
function listBoundaryValues({ type, format, minimum, maximum, maxLength, maxItems }) {
  return [
    ...(valuesByFormat[format] ?? []),
    ...(type === "integer" ? [0.5] : []),
    ...(minimum === undefined ? [] : [minimum, minimum - 1]),
    ...(maximum === undefined ? [] : [maximum, maximum + 1]),
    ...(maxLength === undefined ? [] : ["'\\%_:*&|!(<", "語".repeat(maxLength), "a".repeat(maxLength + 1)]),
    ...(maxItems === undefined ? [] : [Array.from({ length: maxItems + 1 }, (_, index) => String(index))])
  ];
}

function listFields(jsonSchema, path) {
  const { properties = {}, items, anyOf = [], oneOf = [] } = jsonSchema;
  const alternatives = [...anyOf, ...oneOf].filter(({ type }) => type !== "null");
  if (alternatives.length > 0) return alternatives.flatMap((alternative) => listFields(alternative, path));
  return [
    { path, values: [...valuesForAnyField, ...listBoundaryValues(jsonSchema)] },
    ...Object.entries(properties).flatMap(([name, property]) => listFields(property, [...path, name])),
    ...(isPlainObject(items) ? listFields(items, [...path, 0]) : [])
  ];
}

/** The value that `schema` describes and every field inside it, each with the values to try. */
export function listSchemaFields(schema, path) {
  return schema ? listFields(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }), path) : [];
}

/** Calls `checkMutation` for each listed value of each field, then for seeded random values. */
export async function checkMutations(fields, checkMutation) {
  const examples = fields.flatMap(({ path, values }) => values.map((value) => [path, value]));
  const property = fc.asyncProperty(
    fc.constantFrom(...fields.map(({ path }) => path)),
    fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: "binary" }), fc.maxSafeInteger()),
    async (path, value) => {
      await checkMutation((validInput) => set(cloneDeep(validInput), path, value));
    }
  );
  await fc.assert(property, {
    seed: SEED,
    examples,
    numRuns: examples.length + RANDOM_RUN_COUNT,
    endOnFailure: true
  });
}
