import { readdir } from "node:fs/promises";
import path from "node:path";

import { upperFirst } from "es-toolkit";
import { z } from "zod";

const SCHEMAS_DIRECTORY = path.join(import.meta.dirname, "../../../packages/shared/src/schemas");

/** Names each shared schema after its export, so that the document defines it once: `userSchema` is `User`. */
export async function createSchemaRegistry() {
  const registry = z.registry<{ id: string }>();
  for (const fileName of await readdir(SCHEMAS_DIRECTORY)) {
    const exports: object = await import(`@rueda/shared/schemas/${path.basename(fileName, ".ts")}`);
    for (const [name, schema] of Object.entries(exports)) {
      // OpenAPI lists path and query parameters one by one.
      if (!(schema instanceof z.ZodType) || /(Params|Query)Schema$/.test(name)) continue;
      registry.add(schema, { id: upperFirst(name.replace(/Schema$/, "")) });
    }
  }
  return registry;
}
