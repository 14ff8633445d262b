import type { PushTokenRequest } from "@rueda/shared/schemas/accounts";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { movePushToken } from "../infrastructure/authSessionRepository.ts";

export function registerPushToken(
  { database }: Dependencies,
  input: PushTokenRequest & { authSessionId: string }
): Promise<void> {
  return runTransaction(database, (transaction) => movePushToken(transaction, input.authSessionId, input));
}
