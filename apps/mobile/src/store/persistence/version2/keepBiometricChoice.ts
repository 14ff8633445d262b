import type { PersistedState } from "../migrations";

interface Version1Account {
  user: { biometricEnabled: boolean } | null;
}

/** Version 1 followed the account's `biometricEnabled`. */
export function keepBiometricChoice(state: PersistedState): PersistedState {
  const account = state.account as Version1Account | undefined;
  if (!account) return state;
  return {
    ...state,
    account: { ...account, isBiometricUnlockEnabled: account.user?.biometricEnabled ?? false }
  };
}
