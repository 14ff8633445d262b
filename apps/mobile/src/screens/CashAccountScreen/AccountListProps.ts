import type { ReactNode } from "react";

import type { CashAccountKey } from "../../api/cashLedgerApi";

export interface AccountListProps {
  accountKey: CashAccountKey;
  heldCents: number;
  timeZone: string | undefined;
  isStaff: boolean;
  header: ReactNode;
}
