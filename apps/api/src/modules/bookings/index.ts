export {
  requireActiveStatus,
  requireBooking,
  requireConfirmedBooking,
  requireOwner,
  requireOwnerOrStaff,
  requireParticipant,
  type BookingInput
} from "./application/bookingAccess.ts";
export { creditBookings } from "./application/creditBookings.ts";
export {
  lockEditableBooking,
  saveDetailsEdit,
  type DetailsEditor
} from "./application/editBookingDetails.ts";
export { moveInventory } from "./application/moveInventory.ts";
export { movePassengers } from "./application/movePassengers.ts";
export { notifyBookingOwner, notifyBookingOwners } from "./application/notifyBookingOwner.ts";
export {
  reassignCollaboratorBookings,
  saveBookingCollaborator
} from "./application/reassignCollaboratorBookings.ts";
export { recalculateBooking } from "./application/recalculateBooking.ts";
export { countBookingsToRefit, refitDueDates } from "./application/refitDueDates.ts";
export { sendRemindersJob } from "./application/sendReminders.ts";
export { formatBookingReference, generateQrToken } from "./domain/bookingIdentifiers.ts";
export type { InventoryItems } from "./domain/netInventoryChanges.ts";
export {
  noAcceptance,
  requireAcceptedConditions,
  type ConditionsAcceptance
} from "./domain/requireAcceptedConditions.ts";
export { registerBookingRoutes } from "./http/bookingRoutes.ts";
export {
  deleteBookingAnswers,
  deleteEventAnswers,
  deleteUserAnswers,
  insertAnswers,
  loadAnswers,
  replaceAnswers
} from "./infrastructure/answerRepository.ts";
export { clearBooker } from "./infrastructure/bookerRepository.ts";
export {
  listBookingExtras,
  listInstalments,
  replaceBookingExtras,
  replaceInstalments,
  sumSoldUnitsBySize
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
export { lockBookings, recordBookingHistories } from "./infrastructure/bulkBookingRepository.ts";
export {
  detachBusSeats,
  hasBusSeatsColumn,
  listBusSeats,
  replaceBusSeats
} from "./infrastructure/busSeatRepository.ts";
export { recordBookingHistory } from "./infrastructure/historyRepository.ts";
export { clearHolderNameChanges, recordHolderNameChange } from "./infrastructure/holderNameRepository.ts";
export { insertBookings, type NewBooking } from "./infrastructure/insertBookings.ts";
export {
  buildBookingSearchCondition,
  buildOverdueCentsColumn,
  getBookingFilterConditions,
  matchesAttendeeQuery
} from "./infrastructure/searchBookings.ts";
export {
  bookingAnswers,
  bookingBusSeats,
  bookingExtras,
  bookings,
  instalments,
  type BookingRow
} from "./infrastructure/tables.ts";
export { deleteUserStaffNotes } from "./infrastructure/staffNoteRepository.ts";
