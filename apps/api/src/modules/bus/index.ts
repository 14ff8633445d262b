export { copyBusRoutes } from "./application/copyRoutes.ts";
export { moveBusStops } from "./application/editStops.ts";
export { remindPassengersJob } from "./application/remindPassengers.ts";
export { formatStopTime } from "./domain/passengerTexts.ts";
export { registerBroadcastRoutes } from "./http/broadcastRoutes.ts";
export { registerBusRoutes } from "./http/busRoutes.ts";
