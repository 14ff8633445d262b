import { accountRules } from "./rules/accountRules.ts";
import { bookingRules } from "./rules/bookingRules.ts";
import type { ChangeRule } from "./rules/changeRule.ts";
import { eventRules } from "./rules/eventRules.ts";
import { onSiteRules } from "./rules/onSiteRules.ts";

/** Which resources a write to each table changes, and for whom. The server installs these as triggers. */
export const changeRules: Record<string, ChangeRule[]> = {
  ...accountRules,
  ...eventRules,
  ...bookingRules,
  ...onSiteRules
};
