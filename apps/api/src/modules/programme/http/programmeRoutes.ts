import { MAX_IMPORT_BYTES } from "@rueda/shared/limits";
import { XLSX_MIME_TYPE } from "@rueda/shared/mimeTypes";
import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { expectedVersionQuerySchema } from "@rueda/shared/schemas/preconditions";
import {
  createSessionRequestSchema,
  programmeSessionSchema,
  updateSessionRequestSchema
} from "@rueda/shared/schemas/programme";
import {
  importedSessionSchema,
  importOptionsQuerySchema,
  importPreviewSchema,
  importQuerySchema
} from "@rueda/shared/schemas/programmeImport";

import type { Dependencies } from "../../../dependencies.ts";
import { readUploadedFile } from "../../../http/readUploadedFile.ts";
import {
  buildResponseSchema,
  emptyResponse,
  fileUploadSchema,
  optionalAccess,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import { createSession, deleteSession, updateSession } from "../application/editSessions.ts";
import { importProgramme, previewImport } from "../application/importProgramme.ts";
import { getImportTemplate, getProgramme } from "../application/readProgramme.ts";
import { registerFavouriteRoutes } from "./favouriteRoutes.ts";

const sessionRouteSchema = { params: idParamsSchema, response: buildResponseSchema(programmeSessionSchema) };

export function registerProgrammeRoutes(app: App, dependencies: Dependencies): void {
  registerFavouriteRoutes(app, dependencies);

  app.get(
    "/events/:id/programme",
    {
      config: optionalAccess,
      schema: { params: idParamsSchema, response: buildResponseSchema(programmeSessionSchema.array()) }
    },
    async ({ optionalUser: user, params }) => ({
      data: await getProgramme(dependencies, { user, eventId: params.id })
    })
  );

  app.post(
    "/events/:id/programme",
    { config: staffAccess, schema: { ...sessionRouteSchema, body: createSessionRequestSchema } },
    async ({ params, body }) => ({
      data: await createSession(dependencies, { ...body, eventId: params.id })
    })
  );

  app.put(
    "/programme-sessions/:id",
    { config: staffAccess, schema: { ...sessionRouteSchema, body: updateSessionRequestSchema } },
    async ({ params, body }) => ({
      data: await updateSession(dependencies, { ...body, sessionId: params.id })
    })
  );

  app.delete(
    "/programme-sessions/:id",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, querystring: expectedVersionQuerySchema, response: emptyResponse }
    },
    async ({ params, query }) => {
      await deleteSession(dependencies, { ...query, sessionId: params.id });
      return { data: null };
    }
  );

  app.post(
    "/events/:id/programme/import-preview",
    {
      config: staffAccess,
      schema: {
        ...fileUploadSchema,
        params: idParamsSchema,
        querystring: importOptionsQuerySchema,
        response: buildResponseSchema(importPreviewSchema)
      }
    },
    async (request) => {
      const { content } = await readUploadedFile(request, MAX_IMPORT_BYTES);
      return {
        data: await previewImport(dependencies, { ...request.query, eventId: request.params.id, content })
      };
    }
  );

  app.post(
    "/events/:id/programme/import",
    {
      config: staffAccess,
      schema: {
        ...fileUploadSchema,
        params: idParamsSchema,
        querystring: importQuerySchema,
        response: buildResponseSchema(importedSessionSchema.array())
      }
    },
    async (request) => {
      const { content } = await readUploadedFile(request, MAX_IMPORT_BYTES);
      return {
        data: await importProgramme(dependencies, { ...request.query, eventId: request.params.id, content })
      };
    }
  );

  app.get(
    "/events/:id/programme/template.xlsx",
    { config: staffAccess, schema: { params: idParamsSchema } },
    async ({ user, params }, reply) => {
      const template = await getImportTemplate(dependencies, { user, eventId: params.id });
      return reply.type(XLSX_MIME_TYPE).send(template);
    }
  );
}
