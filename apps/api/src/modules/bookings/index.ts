export {
  requireActiveStatus,
  requireBooking,
  requireConfirmedBooking,
  requireOwner,
  requireOwnerOrStaff,
  requireParticipant,
  type BookingInput
} from "./application/bookingAccess.ts";
export { notifyBookingOwner } from "./application/notifyBookingOwner.ts";
export {
  reassignCollaboratorBookings,
  saveBookingCollaborator
} from "./application/reassignCollaboratorBookings.ts";
export { recalculateBooking } from "./application/recalculateBooking.ts";
export { countBookingsToRefit, refitDueDates } from "./application/refitDueDates.ts";
export { sendRemindersJob } from "./application/sendReminders.ts";
export { formatBookingReference, generateQrToken } from "./domain/bookingIdentifiers.ts";
export { registerBookingRoutes } from "./http/bookingRoutes.ts";
export {
  listBookingExtras,
  listInstalments,
  replaceBookingExtras,
  replaceInstalments
} from "./infrastructure/bookingItemRepository.ts";
export {
  clearRoommateNames,
  findActiveBooking,
  findBooking,
  isActiveBooking,
  isConfirmedBooking,
  listBookingsPastDeadline,
  lockActiveBookings,
  lockBooking,
  setCheckedInAt,
  updateBooking
} from "./infrastructure/bookingRepository.ts";
export { lockAndCountAddressBookings } from "./infrastructure/addressRepository.ts";
export { buildBookingView, loadBookingView } from "./infrastructure/bookingViews.ts";
export { recordBookingHistory } from "./infrastructure/historyRepository.ts";
export { clearHolderNameChanges, recordHolderNameChange } from "./infrastructure/holderNameRepository.ts";
export { insertBooking, type NewBookingRow } from "./infrastructure/insertBooking.ts";
export { buildOverdueCentsColumn, getBookingFilterConditions } from "./infrastructure/searchBookings.ts";
export { bookingExtras, bookings, instalments, type BookingRow } from "./infrastructure/tables.ts";
