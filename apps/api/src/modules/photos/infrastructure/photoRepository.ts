import type { PhotoSize } from "@rueda/shared/schemas/photos";
import { and, eq, ne } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { photos, type PhotoUsage } from "./tables.ts";

const metadataColumns = {
  id: photos.id,
  ownerId: photos.ownerId,
  usage: photos.usage,
  width: photos.width,
  height: photos.height
};

export async function insertPhoto(executor: Executor, photo: typeof photos.$inferInsert) {
  return getSingleRow(await executor.insert(photos).values(photo).returning(metadataColumns));
}

export async function findPhoto(executor: Executor, photoId: string) {
  const [photo] = await executor.select(metadataColumns).from(photos).where(eq(photos.id, photoId));
  return photo;
}

export async function findPhotoContent(executor: Executor, photoId: string, size: PhotoSize) {
  const [photo] = await executor
    .select({ ...metadataColumns, content: photos[size] })
    .from(photos)
    .where(eq(photos.id, photoId));
  return photo;
}

export async function updatePhotoUsage(
  executor: Executor,
  photoId: string,
  usage: PhotoUsage
): Promise<void> {
  await executor
    .update(photos)
    .set({ usage })
    .where(and(eq(photos.id, photoId), ne(photos.usage, "cover")));
}

/** Deletes the photo only while it still has `usage`. */
export async function deletePhoto(executor: Executor, photoId: string, usage: PhotoUsage): Promise<void> {
  await executor.delete(photos).where(and(eq(photos.id, photoId), eq(photos.usage, usage)));
}

/** Event covers belong to the event and outlive their uploader's account. */
export async function deleteUserPhotos(executor: Executor, ownerId: string): Promise<void> {
  await executor.delete(photos).where(and(eq(photos.ownerId, ownerId), ne(photos.usage, "cover")));
}
