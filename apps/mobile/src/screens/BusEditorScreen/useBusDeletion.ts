import type { BusDeletionQuery, BusRoute, BusStop } from "@rueda/shared/schemas/bus";
import { useState } from "react";
import { z } from "zod";

import { useDeleteBusRouteMutation, useDeleteBusStopMutation } from "../../api/busApi";

export interface DeletionTarget {
  route: BusRoute;
  /** Undefined when the whole route is deleted. */
  stop?: BusStop;
}

export interface BlockedDeletion extends DeletionTarget {
  passengerCount: number;
}

const passengersErrorSchema = z.object({
  code: z.literal("BUS_HAS_PASSENGERS"),
  details: z.object({ passengerCount: z.int() })
});

export function useBusDeletion() {
  const [deleteRoute] = useDeleteBusRouteMutation();
  const [deleteStop] = useDeleteBusStopMutation();
  const [blockedDeletion, setBlockedDeletion] = useState<BlockedDeletion>();

  function deleteTarget({ route, stop }: DeletionTarget, query: BusDeletionQuery) {
    return stop
      ? deleteStop({ ...query, stopId: stop.id }).unwrap()
      : deleteRoute({ ...query, routeId: route.id }).unwrap();
  }

  /** Deletes `target`, or sets `blockedDeletion` when the server reports passengers. */
  async function requestDeletion(target: DeletionTarget, query: BusDeletionQuery): Promise<void> {
    try {
      await deleteTarget(target, query);
    } catch (error) {
      const passengersError = passengersErrorSchema.safeParse(error).data;
      if (!passengersError) throw error;
      setBlockedDeletion({ ...target, ...passengersError.details });
    }
  }

  return {
    requestDeletion,
    deleteTarget,
    blockedDeletion,
    clearBlockedDeletion: () => setBlockedDeletion(undefined)
  };
}
