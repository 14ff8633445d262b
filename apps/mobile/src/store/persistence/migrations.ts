import { upgradeToVersion2 } from "./version2/upgradeToVersion2";

export interface PersistedState {
  persistence: { formatVersion: number };
  [sliceName: string]: unknown;
}

export type Migration = (state: PersistedState) => PersistedState;

/**
 * The migration at index `n` upgrades format version `n + 1`. Append one whenever a persisted slice, or a
 * response that is cached offline, changes incompatibly.
 */
const MIGRATIONS: Migration[] = [upgradeToVersion2];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Throws for a state written by a newer app version. */
export function migratePersistedState(state: PersistedState, migrations = MIGRATIONS): PersistedState {
  const storedVersion = state.persistence.formatVersion;
  const formatVersion = migrations.length + 1;
  if (storedVersion > formatVersion) {
    throw new Error(`Stored formatVersion ${storedVersion} exceeds the supported version ${formatVersion}`);
  }
  const migrated = migrations.slice(storedVersion - 1).reduce((current, migrate) => migrate(current), state);
  return { ...migrated, persistence: { formatVersion } };
}
