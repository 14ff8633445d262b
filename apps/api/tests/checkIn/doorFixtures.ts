import { randomUUID } from "node:crypto";

import { hashQrToken } from "@rueda/shared/rules/entry";
import { subMinutes } from "date-fns/subMinutes";

import { createBookingFixture, createUser, fakes, requireData, staff } from "../support/harness.ts";

/** A €300 booking, of which €100 is paid. */
export function createGuestFixture(options = {}) {
  return createBookingFixture({ totalCents: 30_000, paidCents: 10_000, ...options });
}

export async function createCrewMember(event, duty) {
  const member = await createUser({ name: "Dora Puerta" });
  await requireData(staff.put(`/events/${event.id}/crew/${duty}/${member.id}`));
  return member;
}

export function scanBooking(booking, { scanner = staff, eventId = booking.eventId, ...body } = {}) {
  return scanner.post(`/events/${eventId}/scans`, { id: randomUUID(), qrToken: booking.qrToken, ...body });
}

export function buildCheckInRequest(booking) {
  return { id: randomUUID(), bookingId: booking.id, tokenHash: hashQrToken(booking.qrToken) };
}

export function buildOfflineScan(booking, { ageMinutes = 0, ...fields } = {}) {
  const scannedAt = subMinutes(fakes.clock.now(), ageMinutes).toISOString();
  return { ...buildCheckInRequest(booking), scannedAt, ...fields };
}

export function uploadScans(eventId, scans, { scanner = staff, sentAt = fakes.clock.now() } = {}) {
  return scanner.post(`/events/${eventId}/offline-scans`, { sentAt, scans });
}

export function undoCheckIn(booking, { scanner = staff, eventId = booking.eventId } = {}) {
  return scanner.delete(`/events/${eventId}/check-ins/${booking.id}`);
}

export async function getCheckedInAt(booking) {
  return (await staff.getBooking(booking.id)).checkedInAt;
}

export function listConflicts(eventId) {
  return requireData(staff.get(`/events/${eventId}/scan-conflicts`));
}

export async function listUndoEntries(booking) {
  const history = await requireData(staff.get(`/bookings/${booking.id}/history`));
  return history.filter((entry) => entry.action === "check_in_undone");
}
