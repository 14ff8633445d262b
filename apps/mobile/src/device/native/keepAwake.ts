import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { KeepAwake } from "../types/system";

export const keepAwake: KeepAwake = { acquireLock: activateKeepAwakeAsync, releaseLock: deactivateKeepAwake };
