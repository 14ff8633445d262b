import type { Changes } from "@rueda/shared/schemas/changes";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";

/** What modules of later tiers add to this module's use cases. */
export interface AccountHooks {
  readNewAccountChanges(dependencies: Dependencies): Promise<Changes>;
  /** Runs when the user ends one or more of their sessions. */
  onSignOut(transaction: Transaction, userId: string): Promise<void>;
  /** Runs after a user who could collect cash has become an attendee. */
  onDemotion(
    transaction: Transaction,
    dependencies: Dependencies,
    demotion: { collaboratorId: string; actorId: string }
  ): Promise<void>;
  onNameChange(
    transaction: Transaction,
    change: { userId: string; previousName: string; name: string },
    now: Date
  ): Promise<void>;
}
