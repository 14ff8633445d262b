export { copyEvent } from "./application/copyEvent.ts";
export { createEvent } from "./application/createEvent.ts";
export { updateExtra } from "./application/editExtras.ts";
export { deleteRoomOption, updateRoomOption } from "./application/editRoomOptions.ts";
export { requireCashDuty, requireCrewAccess } from "./application/eventDuties.ts";
export { addCurrentPrice, addEventStatus, requireVisibleEvent } from "./application/readEvents.ts";
export { throwDeletionError } from "./application/throwDeletionError.ts";
export { updateEvent } from "./application/updateEvent.ts";
export {
  createOutOfStockError,
  createRoomFullError,
  requireOpenEvent,
  requireOptionOnSale
} from "./domain/availabilityErrors.ts";
export { moveCopiedDate, type EventCopy } from "./domain/eventCopy.ts";
export { priceExtras, requireBedForExtras } from "./domain/priceExtras.ts";
export { resolveEventDates } from "./domain/resolveEventDates.ts";
export { registerCrewRoutes } from "./http/crewRoutes.ts";
export { registerEventRoutes } from "./http/eventRoutes.ts";
export { registerInventoryRoutes } from "./http/inventoryRoutes.ts";
export {
  deleteDuty,
  deleteUserDuties,
  findCollaborator,
  hasDuty,
  listCollaboratorContacts,
  listCollaborators,
  listDutyHolderIds,
  selectCollaborators,
  type CollaboratorContact
} from "./infrastructure/dutyRepository.ts";
export {
  cancelEventRow,
  deleteEventRow,
  listAllEvents,
  lockEvent,
  requireEvent,
  setEventHasQuestions,
  setEventScheduleEnd
} from "./infrastructure/eventRepository.ts";
export { listExtras, lockExtra, selectExtras } from "./infrastructure/extraRepository.ts";
export {
  addBookedBeds,
  cancelRoomOptions,
  findRoomOption,
  invalidateQuotes,
  listRoomOptions,
  lockEventRoomOptions,
  lockRoomOption,
  requireRoomOption,
  roomOptionColumns,
  selectRoomOptions,
  type RoomOptionRow
} from "./infrastructure/roomOptionRepository.ts";
export { addSoldExtras, addSoldExtrasOfSize } from "./infrastructure/stockRepository.ts";
export {
  eventDuties,
  events,
  extras,
  roomInventory,
  roomOptions,
  type EventRow
} from "./infrastructure/tables.ts";
