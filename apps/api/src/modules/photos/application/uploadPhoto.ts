import { BYTES_PER_MEGABYTE } from "@rueda/shared/limits";
import type { UploadedPhoto } from "@rueda/shared/schemas/photos";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { getPhotoUrl } from "../domain/photoUrl.ts";
import { encodePhoto } from "../infrastructure/encodePhoto.ts";
import { insertPhoto, sumUserPhotoBytes } from "../infrastructure/photoRepository.ts";

export async function uploadPhoto(
  { database, clock, settings }: Dependencies,
  input: { ownerId: string; content: Buffer }
): Promise<UploadedPhoto> {
  const limitMegabytes = settings.photoQuotaMegabytes;
  if ((await sumUserPhotoBytes(database, input.ownerId)) >= limitMegabytes * BYTES_PER_MEGABYTE) {
    const message = `photos of user ${input.ownerId} reach the quota of ${limitMegabytes} MB`;
    throw new AppError("PHOTO_QUOTA_EXCEEDED", message, { limitMegabytes });
  }

  const encodedPhoto = await encodePhoto(input.content);
  const { id, width, height } = await insertPhoto(database, {
    ...encodedPhoto,
    ownerId: input.ownerId,
    createdAt: clock.now().toISOString()
  });
  return { photoUrl: getPhotoUrl(id), width, height };
}
