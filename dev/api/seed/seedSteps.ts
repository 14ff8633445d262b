import { seedBankPayments, seedOrganiserSettings } from "./seedBankPayments.ts";
import { seedAdvancedEvent } from "./seedAdvancedEvent.ts";
import { seedRooms, seedTransfers, seedWaitlist } from "./seedBookingChanges.ts";
import { seedBookings } from "./seedBookings.ts";
import { seedBus } from "./seedBus.ts";
import { seedChats } from "./seedChats.ts";
import { seedConnections } from "./seedConnections.ts";
import type { SeedContext } from "./seedContext.ts";
import { seedDoorAndBoarding } from "./seedDoorAndBoarding.ts";
import { seedEntry } from "./seedEntry.ts";
import { seedFinishedEvent } from "./seedFinishedEvent.ts";
import { seedImports } from "./seedImports.ts";
import { seedLocations } from "./seedLocations.ts";
import { seedProgramme } from "./seedProgramme.ts";
import { seedAnnouncements, seedCashHandovers, seedDraftEvent } from "./seedOrganiserActivity.ts";
import { seedQuestions } from "./seedQuestions.ts";
import { seedReminders } from "./seedReminders.ts";
import { seedUnregisteredAttendees } from "./seedUnregisteredAttendees.ts";
import { seedVenue } from "./seedVenue.ts";

/** Run in this order, after the accounts and events exist. */
export const seedSteps: ((context: SeedContext) => Promise<void>)[] = [
  seedOrganiserSettings,
  seedFinishedEvent,
  seedBookings,
  seedBankPayments,
  seedRooms,
  seedTransfers,
  seedWaitlist,
  seedUnregisteredAttendees,
  seedEntry,
  seedConnections,
  seedChats,
  seedProgramme,
  seedCashHandovers,
  seedDraftEvent,
  seedAdvancedEvent,
  seedAnnouncements,
  seedReminders,
  seedImports,
  seedVenue,
  seedBus,
  seedDoorAndBoarding,
  seedQuestions,
  seedLocations
];
