import type { OrganiserSettings, UpdateOrganiserSettingsRequest } from "@rueda/shared/schemas/organiser";
import { isValidIBAN } from "ibantools";

import { AppError } from "../../../appError.ts";
import { applyVersionedEdit } from "../../../applyVersionedEdit.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockOrganiserSettings, saveOrganiserSettings } from "../infrastructure/settingsRepository.ts";

export async function updateOrganiserSettings(
  { database }: Dependencies,
  { expectedVersion, ...fields }: UpdateOrganiserSettingsRequest
): Promise<OrganiserSettings> {
  if (typeof fields.iban === "string" && !isValidIBAN(fields.iban)) {
    throw new AppError("IBAN_INVALID", `iban "${fields.iban}" has an invalid country, length or checksum`);
  }

  return runTransaction(database, async (transaction) => {
    const settings = applyVersionedEdit(await lockOrganiserSettings(transaction), fields, expectedVersion);
    if (settings.iban !== null && settings.accountHolder === null) {
      throw new AppError("ACCOUNT_HOLDER_REQUIRED", "accountHolder must be set while iban is set");
    }
    await saveOrganiserSettings(transaction, settings);
    return settings;
  });
}
