import assert from "node:assert/strict";

/** Every `commandName outcome` pair so far, with which the test checks that the steps reach each case. */
export const seenOutcomes = new Set();

export async function assertOutcome({ commandName }, isExpectedToSucceed, pendingResponse) {
  const { status, error, data } = await pendingResponse;
  assert.equal(
    Math.floor(status / 100),
    isExpectedToSucceed ? 2 : 4,
    `${commandName}: ${error?.message ?? "request was accepted"}`
  );
  seenOutcomes.add(`${commandName} ${error?.code ?? "accepted"}`);
  return data;
}

/**
 * The booking as the step's client last loaded it, with the model of that moment. The client reloads it
 * only in some steps, so the other client's steps make it stale.
 */
export async function loadView({ booking, clientIndex = 0, reloadsView = true }) {
  const current = await booking.owner.getBooking(booking.id);
  if (reloadsView || !booking.views[clientIndex])
    booking.views[clientIndex] = { ...current, model: booking.copyWith({}) };

  const view = booking.views[clientIndex];
  return {
    ...view,
    isCurrentVersion: view.model.revision === booking.revision && view.version === current.version
  };
}
