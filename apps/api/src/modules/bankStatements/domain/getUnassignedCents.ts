import type { Payment } from "@rueda/shared/schemas/payments";
import { sumBy } from "es-toolkit";

/** `state` is that of the assignment's payment. */
type Assignment = Pick<Payment, "amountCents" | "state">;

export function getUnassignedCents(credit: { amountCents: number }, assignments: Assignment[]): number {
  const validAssignments = assignments.filter((assignment) => assignment.state === "succeeded");
  return credit.amountCents - sumBy(validAssignments, (assignment) => assignment.amountCents);
}
