export { authenticateAccessToken, startAuthSession } from "./application/authSessions.ts";
export { createAccount } from "./application/createAccount.ts";
export { deleteExpiredCredentialsJob } from "./application/deleteExpiredCredentials.ts";
export { eraseAccount } from "./application/eraseAccount.ts";
export { verifyCredentials } from "./application/verifyCredentials.ts";
export { registerAuthRoutes } from "./http/authRoutes.ts";
export { registerUserRoutes } from "./http/userRoutes.ts";
export {
  deletePushTokens,
  findIdentity,
  listPushTokens,
  type Identity
} from "./infrastructure/authSessionRepository.ts";
export { users } from "./infrastructure/tables.ts";
export { isAccessTokenValid } from "./infrastructure/tokens.ts";
export {
  findUser,
  findUserByEmail,
  listUsersByIds,
  lockActiveUser,
  publicProfileColumns,
  requireActiveUser
} from "./infrastructure/userRepository.ts";
