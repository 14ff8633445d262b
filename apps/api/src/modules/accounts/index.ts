export type { AccountHooks } from "./application/accountHooks.ts";
export type { ClientInput } from "./application/attemptLimits.ts";
export { authenticateAccessToken, startAuthSession } from "./application/authSessions.ts";
export { createAccount } from "./application/createAccount.ts";
export { deleteExpiredCredentialsJob } from "./application/deleteExpiredCredentials.ts";
export { eraseAccount } from "./application/eraseAccount.ts";
export { throttleGuess } from "./application/throttleGuess.ts";
export {
  requireCredentials,
  requireCurrentPassword,
  type PasswordConfirmation
} from "./application/verifyCredentials.ts";
export { registerAuthRoutes } from "./http/authRoutes.ts";
export { getClientInput } from "./http/getClientInput.ts";
export { registerUserRoutes } from "./http/userRoutes.ts";
export {
  deletePushTokens,
  findIdentity,
  listPushTokens,
  type Identity
} from "./infrastructure/authSessionRepository.ts";
export {
  deliveryEmailColumn,
  findContact,
  listContactsByIds,
  type Contact
} from "./infrastructure/contactRepository.ts";
export { users } from "./infrastructure/tables.ts";
export { isAccessTokenValid } from "./infrastructure/tokens.ts";
export {
  insertUnregisteredUsers,
  updateUnregisteredUser
} from "./infrastructure/unregisteredUserRepository.ts";
export {
  eraseContactDetails,
  findUser,
  findUserByEmail,
  listIncompleteDeletions,
  listStaffIds,
  listUsersByIds,
  lockActiveUser,
  lockRoles,
  publicProfileColumns,
  requireActiveUser
} from "./infrastructure/userRepository.ts";
