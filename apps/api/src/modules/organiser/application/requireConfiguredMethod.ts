import { isBankMethod, isBankMethodConfigured } from "@rueda/shared/rules/bankDetails";
import type { PaymentMethod } from "@rueda/shared/schemas/bookings";

import { AppError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import { getOrganiserSettings } from "../infrastructure/settingsRepository.ts";

/** Rejects `bank_transfer` and `bizum` until their account is set. Any other method passes without a query. */
export async function requireConfiguredMethod(executor: Executor, method: PaymentMethod): Promise<void> {
  if (isBankMethod(method) && !isBankMethodConfigured(await getOrganiserSettings(executor), method)) {
    throw new AppError("FEATURE_UNAVAILABLE", `method ${method} has no account in the organiser settings`);
  }
}
