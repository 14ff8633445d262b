import type { UploadedPhoto } from "@rueda/shared/schemas/photos";

import type { Dependencies } from "../../../dependencies.ts";
import { getPhotoUrl } from "../domain/photoUrl.ts";
import { encodePhoto } from "../infrastructure/encodePhoto.ts";
import { insertPhoto } from "../infrastructure/photoRepository.ts";

export async function uploadPhoto(
  { database, clock }: Dependencies,
  input: { ownerId: string; content: Buffer }
): Promise<UploadedPhoto> {
  const encodedPhoto = await encodePhoto(input.content);
  const { id, width, height } = await insertPhoto(database, {
    ...encodedPhoto,
    ownerId: input.ownerId,
    createdAt: clock.now().toISOString()
  });
  return { photoUrl: getPhotoUrl(id), width, height };
}
