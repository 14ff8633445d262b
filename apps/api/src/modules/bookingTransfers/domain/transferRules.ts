import type { User } from "@rueda/shared/schemas/accounts";
import type { Transfer, TransferState, UpdateTransferRequest } from "@rueda/shared/schemas/bookingTransfers";

export const openTransferStates: TransferState[] = ["offered", "accepted"];

export function canSetTransferState(
  user: User,
  transfer: Transfer,
  state: UpdateTransferRequest["state"]
): boolean {
  switch (state) {
    case "accepted":
    case "declined":
      return user.id === transfer.toUserId;
    case "withdrawn":
      return user.id === transfer.fromUserId;
    case "approved":
    case "rejected":
      return user.role === "staff";
  }
}
