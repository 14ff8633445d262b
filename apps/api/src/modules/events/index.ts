export { requireCashDuty, requireCrewAccess } from "./application/eventDuties.ts";
export { deleteRoomOption, updateRoomOption } from "./application/editInventory.ts";
export { moveInventory, type InventoryItems } from "./application/moveInventory.ts";
export { addEventStatus, loadEventDetail } from "./application/readEvents.ts";
export { updateEvent } from "./application/updateEvent.ts";
export { createRoomFullError, requireOpenEvent } from "./domain/availabilityErrors.ts";
export { priceExtras } from "./domain/priceExtras.ts";
export { resolveEventDates } from "./domain/resolveEventDates.ts";
export { registerCrewRoutes } from "./http/crewRoutes.ts";
export { registerEventRoutes } from "./http/eventRoutes.ts";
export { registerInventoryRoutes } from "./http/inventoryRoutes.ts";
export {
  deleteDuty,
  deleteUserDuties,
  findCollaborator,
  hasDuty,
  listCollaborators,
  listDutyHolderIds
} from "./infrastructure/dutyRepository.ts";
export {
  cancelEventRow,
  deleteEventRow,
  listAllEvents,
  lockEvent,
  requireEvent,
  setEventScheduleEnd
} from "./infrastructure/eventRepository.ts";
export { listExtras } from "./infrastructure/extraRepository.ts";
export {
  addBookedBeds,
  cancelRoomOptions,
  findRoomOption,
  listRoomOptions,
  lockEventRoomOptions,
  lockRoomOption,
  requireRoomOption,
  roomOptionColumns
} from "./infrastructure/roomOptionRepository.ts";
export {
  eventDuties,
  events,
  extraInventory,
  extras,
  roomInventory,
  roomOptions,
  type EventRow
} from "./infrastructure/tables.ts";
