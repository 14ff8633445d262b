import type { PersistedState } from "../migrations";
import { mapCachedResponses } from "./mapCachedResponses";

export function addRecipientRoles(state: PersistedState): PersistedState {
  return mapCachedResponses(state, ["listNotifications"], (data: { pages: { items: object[] }[] }) => ({
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => ({ ...item, recipientRole: null }))
    }))
  }));
}
