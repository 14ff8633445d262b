export { closeWaitlist } from "./application/endWaitlistEntries.ts";
export { expireWaitlistHoldsJob } from "./application/expireWaitlistHolds.ts";
export { loadRoleAllowance } from "./application/loadRoleAllowance.ts";
export { offerFreeBeds } from "./application/offerFreeBeds.ts";
export {
  deleteWaitlistEntry,
  removeUserWaitlistEntries,
  removeWaitlistEntry
} from "./application/removeWaitlistEntry.ts";
export { registerWaitlistRoutes } from "./http/waitlistRoutes.ts";
export { countDanceRoles } from "./infrastructure/countDanceRoles.ts";
export { waitlistEntries } from "./infrastructure/tables.ts";
export { findUserWaitlistRow, listWaitlistUserIds } from "./infrastructure/waitlistRepository.ts";
