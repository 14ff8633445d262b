import type { UpdateProfileRequest, User } from "@rueda/shared/schemas/accounts";

import { createNotFoundError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import { deletePhoto, getPhotoId, publishPhoto } from "../../photos/index.ts";
import { lockUserForUpdate, updateUser } from "../infrastructure/userRepository.ts";
import type { AccountHooks } from "./accountHooks.ts";

export function updateProfile(
  { database, clock }: Dependencies,
  hooks: AccountHooks,
  { userId, changes }: { userId: string; changes: UpdateProfileRequest }
): Promise<User> {
  return runTransaction(database, async (transaction) => {
    const city = changes.city === "" ? null : changes.city;
    const user = await lockUserForUpdate(transaction, userId);
    const updatedUser = await updateUser(transaction, userId, { ...changes, city });
    if (!user || !updatedUser) throw createNotFoundError("user", userId);

    if (updatedUser.name !== user.name) {
      await hooks.onNameChange(
        transaction,
        { userId, previousName: user.name, name: updatedUser.name },
        clock.now()
      );
    }
    if (changes.photoUrl !== undefined && changes.photoUrl !== user.photoUrl) {
      if (changes.photoUrl) await publishPhoto(transaction, user.id, changes.photoUrl, "profile");
      if (user.photoUrl) await deletePhoto(transaction, getPhotoId(user.photoUrl), "profile");
    }
    // Open sockets hold a copy of the user.
    await publishAccessChange(transaction, user.id);
    return updatedUser;
  });
}
