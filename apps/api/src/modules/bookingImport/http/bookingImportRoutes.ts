import { MAX_IMPORT_BYTES } from "@rueda/shared/limits";
import {
  bookingImportOptionsQuerySchema,
  bookingImportPreviewSchema,
  bookingImportQuerySchema,
  importedBookingSchema
} from "@rueda/shared/schemas/bookingImport";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { readUploadedFile } from "../../../http/readUploadedFile.ts";
import { buildResponseSchema, fileUploadSchema, staffAccess, type App } from "../../../http/routing.ts";
import { importBookings, previewBookingImport } from "../application/importBookings.ts";

const uploadSchema = { ...fileUploadSchema, params: idParamsSchema };

export function registerBookingImportRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    "/events/:id/bookings/import-preview",
    {
      config: staffAccess,
      schema: {
        ...uploadSchema,
        querystring: bookingImportOptionsQuerySchema,
        response: buildResponseSchema(bookingImportPreviewSchema)
      }
    },
    async (request) => {
      const { content } = await readUploadedFile(request, MAX_IMPORT_BYTES);
      const { query, params } = request;
      return { data: await previewBookingImport(dependencies, { ...query, eventId: params.id, content }) };
    }
  );

  app.post(
    "/events/:id/bookings/import",
    {
      config: staffAccess,
      schema: {
        ...uploadSchema,
        querystring: bookingImportQuerySchema,
        response: buildResponseSchema(importedBookingSchema.array())
      }
    },
    async (request) => {
      const { content } = await readUploadedFile(request, MAX_IMPORT_BYTES);
      const { query, params, user } = request;
      return { data: await importBookings(dependencies, { ...query, user, eventId: params.id, content }) };
    }
  );
}
