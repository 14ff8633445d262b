import type { NotificationKind } from "@rueda/shared/schemas/notifications";
import { addMinutes } from "date-fns/addMinutes";

const DEFAULT_LIFETIME_MINUTES = 12 * 60;

/** A text can be relative to its sending time, as in "The bus leaves in 10 minutes". */
const lifetimeMinutesByKind: Partial<Record<NotificationKind, number>> = {
  announcement: 10,
  bus_reminder: 60,
  chat_message: 10
};

/** After this instant a push is dropped. Its inbox item or message remains. */
export function getPushDeadline(kind: NotificationKind, now: Date): string {
  return addMinutes(now, lifetimeMinutesByKind[kind] ?? DEFAULT_LIFETIME_MINUTES).toISOString();
}
