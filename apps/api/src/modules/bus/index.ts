export { moveBusStops } from "./application/editStops.ts";
export { registerBroadcastRoutes } from "./http/broadcastRoutes.ts";
export { registerBusRoutes } from "./http/busRoutes.ts";
