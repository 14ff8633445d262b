import { isPlainObject, pick } from "es-toolkit";

interface OpenApiDocument {
  paths?: object;
  components?: { schemas?: Record<string, unknown> };
}

/** The depth of an operation and of a named schema. */
const SINGLE_LINE_DEPTH = 3;

function listReferences(value: unknown): string[] {
  return JSON.stringify(value).match(/(?<=#\/components\/schemas\/)\w+/g) ?? [];
}

function removeUnusedSchemas(document: OpenApiDocument): OpenApiDocument {
  const schemas = document.components?.schemas ?? {};
  const usedNames = new Set(listReferences(document.paths));
  // The loop also visits the names that it adds.
  for (const name of usedNames) {
    for (const reference of listReferences(schemas[name])) usedNames.add(reference);
  }
  return {
    ...document,
    components: { ...document.components, schemas: pick(schemas, [...usedNames].sort()) }
  };
}

/** A `JSON.stringify` replacer. Zod repeats each `format` as a pattern and bounds every integer. */
function omitRedundantKeyword(this: object, key: string, value: unknown): unknown {
  if (key === "pattern" && "format" in this) return undefined;
  if (value === Number.MAX_SAFE_INTEGER || value === Number.MIN_SAFE_INTEGER) return undefined;
  // A later version can add fields to a response.
  if (key === "additionalProperties" && value === false) return undefined;
  return value;
}

function formatJson(value: unknown, depth: number): string {
  if (depth === SINGLE_LINE_DEPTH || !isPlainObject(value))
    return JSON.stringify(value, omitRedundantKeyword);
  const indent = "  ".repeat(depth);
  const lines = Object.entries(value).map(
    ([key, child]) => `${indent}  ${JSON.stringify(key)}: ${formatJson(child, depth + 1)}`
  );
  return `{\n${lines.join(",\n")}\n${indent}}`;
}

/** Returns JSON with one line per operation and per schema, so that a diff names what changed. */
export function formatOpenApiDocument(document: OpenApiDocument): string {
  return `${formatJson(removeUnusedSchemas(document), 0)}\n`;
}
