import { AppError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import { getPhotoId } from "../domain/photoUrl.ts";
import { findPhoto, updatePhotoUsage } from "../infrastructure/photoRepository.ts";

export async function requireOwnPhoto(executor: Executor, ownerId: string, photoUrl: string) {
  const photo = await findPhoto(executor, getPhotoId(photoUrl));
  if (photo?.ownerId !== ownerId) {
    throw new AppError("PHOTO_NOT_OWNED", `photoUrl ${photoUrl} is not an upload of user ${ownerId}`);
  }
  return photo;
}

/** Makes the user's own upload readable by anyone who has its URL. */
export async function publishPhoto(
  executor: Executor,
  ownerId: string,
  photoUrl: string,
  usage: "profile" | "cover"
): Promise<void> {
  const photo = await requireOwnPhoto(executor, ownerId, photoUrl);
  await updatePhotoUsage(executor, photo.id, usage);
}
