import type { UpdateProfileRequest, User } from "@rueda/shared/schemas/accounts";

import { createNotFoundError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import { deletePhoto, getPhotoId, publishPhoto } from "../../photos/index.ts";
import { updateUser } from "../infrastructure/userRepository.ts";

export function updateProfile(
  { database }: Dependencies,
  { user, changes }: { user: User; changes: UpdateProfileRequest }
): Promise<User> {
  return runTransaction(database, async (transaction) => {
    const city = changes.city === "" ? null : changes.city;
    const updatedUser = await updateUser(transaction, user.id, { ...changes, city });
    if (!updatedUser) throw createNotFoundError("user", user.id);

    if (changes.photoUrl !== undefined && changes.photoUrl !== user.photoUrl) {
      if (changes.photoUrl) await publishPhoto(transaction, user.id, changes.photoUrl, "profile");
      if (user.photoUrl) await deletePhoto(transaction, getPhotoId(user.photoUrl), "profile");
    }
    // Open sockets hold a copy of the user.
    await publishAccessChange(transaction, user.id);
    return updatedUser;
  });
}
