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
import { createPhotoStream } from "../infrastructure/createPhotoStream.ts";
import { findPhoto } from "../infrastructure/photoRepository.ts";
import { UploadBudget } from "./UploadBudget.ts";

/** Decides whether `user` may see another user's private photo. */
type PhotoAuthorizer = (executor: Executor, user: User, photoId: string) => Promise<boolean>;

export function registerPhotoRoutes(
  app: App,
  dependencies: Dependencies,
  canViewPhoto: PhotoAuthorizer
): void {
  const uploadBudget = new UploadBudget();

  app.post(
    "/photos",
    {
      config: { rateLimit: { max: dependencies.settings.photoUploadsPerHour, timeWindow: "1 hour" } },
      schema: { ...fileUploadSchema, response: buildResponseSchema(uploadedPhotoSchema) }
    },
    async (request) => {
      const userId = request.user.id;
      const byteCount = Math.min(Number(request.headers["content-length"] ?? Infinity), MAX_PHOTO_BYTES);
      return uploadBudget.runUpload({ userId, byteCount }, async () => {
        const { content } = await readUploadedFile(request, MAX_PHOTO_BYTES);
        return { data: await uploadPhoto(dependencies, { ownerId: userId, content }) };
      });
    }
  );

  // Image requests carry no account, and every list on every phone in the hotel makes dozens of them.
  app.get(
    "/photos/:id",
    { config: unlimitedPublicAccess, schema: { params: idParamsSchema, querystring: photoQuerySchema } },
    async (request, reply) => {
      const { database } = dependencies;
      const photoId = request.params.id;
      const photo = await findPhoto(database, photoId);
      if (!photo || photo.usage === "private") {
        const user = await app.authenticateRequest(request);
        const isAllowed = photo?.ownerId === user.id || (await canViewPhoto(database, user, photoId));
        if (!photo || !isAllowed) throw createNotFoundError("photo", photoId);
      }
      const { size } = request.query;
      const byteCount = photo.byteCounts[size];
      return reply
        .type("image/jpeg")
        .header("content-length", byteCount)
        .header("cache-control", "private, max-age=86400, immutable")
        .send(createPhotoStream(database, { id: photoId, size, byteCount }));
    }
  );
}
