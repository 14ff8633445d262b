export { requireCrewAccess } from "./application/eventDuties.ts";
export { updateRoomOption } from "./application/editInventory.ts";
export { moveInventory, type InventoryItems } from "./application/moveInventory.ts";
export { addEventStatus } from "./application/readEvents.ts";
export { createRoomFullError, requireOpenEvent } from "./domain/availabilityErrors.ts";
export { priceExtras } from "./domain/priceExtras.ts";
export { registerCrewRoutes } from "./http/crewRoutes.ts";
export { registerEventRoutes } from "./http/eventRoutes.ts";
export { registerInventoryRoutes } from "./http/inventoryRoutes.ts";
export {
  deleteDuty,
  deleteUserDuties,
  findCollaborator,
  hasDuty,
  listCollaborators
} from "./infrastructure/dutyRepository.ts";
export {
  listAllEvents,
  lockEvent,
  requireEvent,
  setEventScheduleEnd
} from "./infrastructure/eventRepository.ts";
export { listExtras } from "./infrastructure/extraRepository.ts";
export {
  addBookedBeds,
  listRoomOptions,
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
