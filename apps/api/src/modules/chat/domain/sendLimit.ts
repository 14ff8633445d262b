/** Applies per account, across channels, sockets and processes. Staff are exempt. */
export const SEND_LIMIT = { messageCount: 30, windowSeconds: 30 };
