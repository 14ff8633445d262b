import { MAX_PHOTO_BYTES } from "@rueda/shared/limits";
import type { User } from "@rueda/shared/schemas/accounts";
import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { photoQuerySchema, uploadedPhotoSchema } from "@rueda/shared/schemas/photos";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { readUploadedFile } from "../../../http/readUploadedFile.ts";
import {
  buildResponseSchema,
  fileUploadSchema,
  unlimitedPublicAccess,
  type App
} from "../../../http/routing.ts";
import { uploadPhoto } from "../application/uploadPhoto.ts";
import { findPhotoContent } from "../infrastructure/photoRepository.ts";

/** Decides whether `user` may see another user's private photo. */
type PhotoAuthorizer = (executor: Executor, user: User, photoId: string) => Promise<boolean>;

export function registerPhotoRoutes(
  app: App,
  dependencies: Dependencies,
  canViewPhoto: PhotoAuthorizer
): void {
  app.post(
    "/photos",
    {
      config: { rateLimit: { max: dependencies.settings.photoUploadsPerHour, timeWindow: "1 hour" } },
      schema: { ...fileUploadSchema, response: buildResponseSchema(uploadedPhotoSchema) }
    },
    async (request) => {
      const { content } = await readUploadedFile(request, MAX_PHOTO_BYTES);
      return { data: await uploadPhoto(dependencies, { ownerId: request.user.id, content }) };
    }
  );

  // Image requests carry no account, and every list on every phone in the hotel makes dozens of them.
  app.get(
    "/photos/:id",
    { config: unlimitedPublicAccess, schema: { params: idParamsSchema, querystring: photoQuerySchema } },
    async (request, reply) => {
      const { database } = dependencies;
      const photoId = request.params.id;
      const photo = await findPhotoContent(database, photoId, request.query.size);
      if (!photo || photo.usage === "private") {
        const user = await app.authenticateRequest(request);
        const isAllowed = photo?.ownerId === user.id || (await canViewPhoto(database, user, photoId));
        if (!photo || !isAllowed) throw createNotFoundError("photo", photoId);
      }
      return reply
        .type("image/jpeg")
        .header("cache-control", "private, max-age=86400, immutable")
        .send(photo.content);
    }
  );
}
