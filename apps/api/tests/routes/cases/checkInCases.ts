import { randomUUID } from "node:crypto";

import { hashQrToken } from "@rueda/shared/rules/entry";

import { requireData, START_TIME } from "../../support/harness.ts";
import { targetEvent } from "../support/requests.ts";

const allowed = ["doorCrew", "staff"];

export const buildScanBody = ({ booking }) => ({ id: randomUUID(), qrToken: booking.qrToken });

export function buildCheckInBody({ booking }) {
  return { id: randomUUID(), bookingId: booking.id, tokenHash: hashQrToken(booking.qrToken) };
}

export function buildOfflineScansBody(scenario) {
  return { sentAt: START_TIME, scans: [{ ...buildCheckInBody(scenario), scannedAt: START_TIME }] };
}

async function buildUndoRequest({ event, booking }, client) {
  await requireData(client.post(`/events/${event.id}/scans`, buildScanBody({ booking })));
  return { params: { id: event.id, bookingId: booking.id } };
}

async function buildScanUndoRequest({ event, booking }, client) {
  const body = buildScanBody({ booking });
  await requireData(client.post(`/events/${event.id}/scans`, body));
  return { params: { id: event.id, scanId: body.id } };
}

async function buildHandoverBody({ staff, booking, extra }) {
  const shirt = { extraId: extra.id, size: "M" };
  await requireData(staff.patch(`/bookings/${booking.id}`, { extras: [{ ...shirt, qty: 1 }] }));
  return { ...buildCheckInBody({ booking }), handover: { ...shirt, totalQty: 1 } };
}

export const checkInCases = {
  "POST /events/:id/scans": { allowed, buildRequest: targetEvent(buildScanBody) },
  "POST /events/:id/check-ins": { allowed, buildRequest: targetEvent(buildCheckInBody) },
  "DELETE /events/:id/check-ins/:bookingId": { allowed, buildRequest: buildUndoRequest },
  "DELETE /events/:id/scans/:scanId": { allowed, buildRequest: buildScanUndoRequest },
  "POST /events/:id/extra-handovers": { allowed, buildRequest: targetEvent(buildHandoverBody) },
  "POST /events/:id/offline-scans": { allowed, buildRequest: targetEvent(buildOfflineScansBody) },
  "GET /events/:id/guests": { allowed, buildRequest: targetEvent() },
  "GET /events/:id/door-activity": { allowed, buildRequest: targetEvent() },
  "GET /events/:id/scan-conflicts": { allowed, buildRequest: targetEvent() }
};
