import { seedBookings } from "./seedBookings.ts";
import { seedConnections } from "./seedConnections.ts";
import type { SeedContext } from "./seedContext.ts";
import { seedReminders } from "./seedReminders.ts";

/** Run in this order, after the accounts and events exist. */
export const seedSteps: ((context: SeedContext) => Promise<void>)[] = [
  seedBookings,
  seedConnections,
  seedReminders
];
