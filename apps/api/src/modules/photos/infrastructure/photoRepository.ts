import type { PhotoSize } from "@rueda/shared/schemas/photos";
import { and, eq, getTableColumns, lt, ne, notExists, sql, sum } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { PHOTO_URL_PREFIX } from "../domain/photoUrl.ts";
import { photos, type PhotoUsage } from "./tables.ts";

const NO_OWNER_ID = "00000000-0000-0000-0000-000000000000";

const metadataColumns = {
  id: photos.id,
  ownerId: photos.ownerId,
  usage: photos.usage,
  width: photos.width,
  height: photos.height
};

const byteCounts = {
  full: sql<number>`octet_length(${photos.full})`,
  thumbnail: sql<number>`octet_length(${photos.thumbnail})`
};

const selectPhoto = prepareQuery("select_photo", (executor) =>
  executor
    .select({ ...metadataColumns, byteCounts })
    .from(photos)
    .where(eq(photos.id, sql.placeholder("photoId")))
);

export async function insertPhoto(executor: Executor, photo: typeof photos.$inferInsert) {
  return getSingleRow(await executor.insert(photos).values(photo).returning(metadataColumns));
}

/** Returns the id of a private copy that belongs to no user, or undefined when `photoId` is unknown. */
export async function copyPhoto(executor: Executor, photoId: string): Promise<string | undefined> {
  const copiedRow = executor
    .select({
      ...getTableColumns(photos),
      id: sql<string>`gen_random_uuid()`.as("id"),
      ownerId: sql<string>`${NO_OWNER_ID}::uuid`.as("owner_id"),
      usage: sql<PhotoUsage>`'private'`.as("usage")
    })
    .from(photos)
    .where(eq(photos.id, photoId));
  const [copy] = await executor.insert(photos).select(copiedRow).returning({ id: photos.id });
  return copy?.id;
}

export async function findPhoto(executor: Executor, photoId: string) {
  const [photo] = await selectPhoto(executor).execute({ photoId });
  return photo;
}

export async function readPhotoBytes(
  executor: Executor,
  { id, size, offset, byteCount }: { id: string; size: PhotoSize; offset: number; byteCount: number }
): Promise<Buffer> {
  const content = sql<Buffer>`substring(${photos[size]} from ${offset + 1} for ${byteCount})`;
  return getSingleRow(await executor.select({ content }).from(photos).where(eq(photos.id, id))).content;
}

/** Event covers belong to their event, so they are not counted. */
export async function sumUserPhotoBytes(executor: Executor, ownerId: string): Promise<number> {
  const rows = await executor
    .select({ byteCount: sum(sql`${byteCounts.full} + ${byteCounts.thumbnail}`) })
    .from(photos)
    .where(and(eq(photos.ownerId, ownerId), ne(photos.usage, "cover")));
  return Number(getSingleRow(rows).byteCount);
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

/** Deletes the photos created before `createdBefore` whose URL is in none of `urlColumns`. */
export async function deleteUnreferencedPhotos(
  executor: Executor,
  urlColumns: PgColumn[],
  createdBefore: Date
): Promise<void> {
  const photoUrl = sql`${PHOTO_URL_PREFIX} || ${photos.id}`;
  const hasNoReference = urlColumns.map((column) =>
    notExists(executor.select({ column }).from(column.table).where(eq(column, photoUrl)))
  );
  await executor
    .delete(photos)
    .where(and(lt(photos.createdAt, createdBefore.toISOString()), ...hasNoReference));
}
