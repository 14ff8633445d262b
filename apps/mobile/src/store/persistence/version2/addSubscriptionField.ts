import type { PersistedState } from "../migrations";

export function addSubscriptionField(state: PersistedState): PersistedState {
  const account = state.account as { user: object | null } | undefined;
  if (!account?.user) return state;
  return { ...state, account: { ...account, user: { ...account.user, isSubscribedToNewEvents: false } } };
}
