export { saveSeatCount } from "./application/saveSeatCount.ts";
export {
  createBusFullError,
  isRouteBookable,
  priceBusSeats,
  requireBookableStop,
  requireFutureDepartures,
  type SeatOffer
} from "./domain/priceBusSeats.ts";
export {
  deleteRouteRow,
  endBroadcasts,
  insertRoute,
  lockRoute,
  requireRoute,
  selectRoutes,
  updateRouteRow
} from "./infrastructure/routeRepository.ts";
export {
  addBookedSeats,
  boardingStopColumns,
  listSeatOffers,
  lockSeats
} from "./infrastructure/seatRepository.ts";
export {
  countBusStops,
  deleteStopRow,
  insertStop,
  lockStops,
  requireStop,
  selectStops,
  updateStopRow
} from "./infrastructure/stopRepository.ts";
export { busRoutes, busStops, type BusRouteRow } from "./infrastructure/tables.ts";
