import { getBusChannel } from "@rueda/shared/schemas/bus";
import { busApi, useListBusRoutesQuery } from "../../api/busApi";
import { useAppDispatch } from "../useAppStore";
import { useChannelSubscription, useFrameListener } from "../useRealtime";

/** The event's bus routes, with each `bus_position` frame applied as it arrives. */
export function useLiveBusRoutes(eventId: string) {
  const dispatch = useAppDispatch();
  const routesQuery = useListBusRoutesQuery(eventId);
  const busChannel = getBusChannel(eventId);
  useChannelSubscription(busChannel);

  useFrameListener("subscribed", ({ channel }) => {
    if (channel === busChannel) dispatch(busApi.util.invalidateTags(["BusRoutes"]));
  });

  useFrameListener("bus_position", ({ routeId, lat, lng, at }) => {
    dispatch(
      busApi.util.updateQueryData("listBusRoutes", eventId, (routes) => {
        const route = routes.find(({ id }) => id === routeId);
        if (route) route.position = { lat, lng, at };
      })
    );
  });

  return routesQuery;
}
