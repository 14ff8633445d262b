import { getEventStatus } from "@rueda/shared/rules/eventTime";
import type { Event, Extra } from "@rueda/shared/schemas/events";

import { AppError, createNotFoundError } from "../../../appError.ts";

export function createRoomFullError(roomOptionId: string): AppError {
  return new AppError("ROOM_FULL", `room option ${roomOptionId} is full`);
}

export function createOutOfStockError({ id, name, stock }: Extra, qty: number): AppError {
  return new AppError("EXTRA_OUT_OF_STOCK", `qty ${qty} exceeds stock ${stock} of extra ${id}`, {
    name,
    stock
  });
}

export function requireOpenEvent(event: Omit<Event, "status">, now: Date): void {
  const status = getEventStatus(event, now);
  if (status === "draft") throw createNotFoundError("event", event.id);
  if (status !== "open") throw new AppError("EVENT_NOT_OPEN", `event has status ${status}, not open`);
}
