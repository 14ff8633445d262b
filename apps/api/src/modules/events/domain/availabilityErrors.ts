import { getExtraStock, isOptionOnSale } from "@rueda/shared/rules/availability";
import { getEventStatus } from "@rueda/shared/rules/eventTime";
import type { Event, Extra, RoomOption } from "@rueda/shared/schemas/events";

import { AppError, createNotFoundError } from "../../../appError.ts";

export function createRoomFullError(roomOptionId: string): AppError {
  return new AppError("ROOM_FULL", `room option ${roomOptionId} is full`);
}

export function createOutOfStockError(extra: Extra, qty: number, size?: string | null): AppError {
  const isSizeStock = extra.sizeStocks && size;
  const name = isSizeStock ? `${extra.name} (${size})` : extra.name;
  const stock = isSizeStock ? getExtraStock(extra, size) : extra.stock;
  const message = `qty ${qty} exceeds stock ${stock} of extra ${extra.id}`;
  return new AppError("EXTRA_OUT_OF_STOCK", message, { name, stock });
}

export function requireOptionOnSale(option: Pick<RoomOption, "id" | "saleStatus">): void {
  if (isOptionOnSale(option)) return;
  throw new AppError("OPTION_NOT_ON_SALE", `room option ${option.id} has saleStatus ${option.saleStatus}`);
}

export function requireOpenEvent(event: Omit<Event, "status">, now: Date): void {
  const status = getEventStatus(event, now);
  if (status === "draft") throw createNotFoundError("event", event.id);
  if (status !== "open") throw new AppError("EVENT_NOT_OPEN", `event has status ${status}, not open`);
}
