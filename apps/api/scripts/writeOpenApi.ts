import { writeFile } from "node:fs/promises";

import { startTestApi } from "../tests/support/startTestApi.ts";
import { buildOpenApiDocument } from "./buildOpenApiDocument.ts";
import { formatOpenApiDocument } from "./formatOpenApiDocument.ts";

const api = await startTestApi();
try {
  const document = await buildOpenApiDocument(api.dependencies);
  await writeFile(new URL("../../../docs/openapi.json", import.meta.url), formatOpenApiDocument(document));
} finally {
  await api.close();
}
