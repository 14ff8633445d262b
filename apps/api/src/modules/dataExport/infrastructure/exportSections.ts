/** The rows of `table` that reference the user directly, or reference a row of the `parent` section. */
export type ExportSection =
  | { table: string; userColumns: string[] }
  | { table: string; column: string; parent: ExportSection; parentColumn: string };

const bookings = { table: "bookings", userColumns: ["user_id"] };
const payments = { table: "payments", userColumns: ["payer_id", "beneficiary_id"] };
const messages = { table: "messages", userColumns: ["sender_id"] };
const organiserChats = { table: "admin_chats", userColumns: ["attendee_id"] };
const favourites = { table: "favourite_sessions", userColumns: ["user_id"] };

const ofBooking = { column: "booking_id", parent: bookings, parentColumn: "id" };
const answers = { table: "booking_answers", ...ofBooking };

/** A test fails when a column that references a user or a booking is neither here nor exempt. */
export const exportSections: Record<string, ExportSection> = {
  account: { table: "users", userColumns: ["id"] },
  authSessions: { table: "auth_sessions", userColumns: ["user_id"] },
  photos: { table: "photos", userColumns: ["owner_id"] },

  bookings,
  bookingExtras: { table: "booking_extras", ...ofBooking },
  busSeats: { table: "booking_bus_seats", ...ofBooking },
  answers,
  questions: { table: "questions", column: "id", parent: answers, parentColumn: "question_id" },
  instalments: { table: "instalments", ...ofBooking },
  bookingHistory: { table: "booking_history", ...ofBooking },
  roomAssignments: { table: "room_assignments", ...ofBooking },
  boardings: { table: "boardings", ...ofBooking },
  entryScans: { table: "scans", ...ofBooking },
  bookingTransfers: { table: "booking_transfers", userColumns: ["from_user_id", "to_user_id"] },
  waitlistEntries: { table: "waitlist_entries", userColumns: ["user_id"] },

  payments,
  receipts: { table: "receipts", column: "payment_id", parent: payments, parentColumn: "id" },
  refunds: { table: "refunds", userColumns: ["holder_id"] },

  connections: { table: "connections", userColumns: ["from_user_id", "to_user_id"] },
  blocks: { table: "blocks", userColumns: ["blocker_id"] },
  locationShares: { table: "location_shares", userColumns: ["user_id"] },
  favourites,
  favouriteSessions: {
    table: "programme_sessions",
    column: "id",
    parent: favourites,
    parentColumn: "session_id"
  },
  notifications: { table: "notifications", userColumns: ["user_id"] },

  messages,
  organiserChats,
  organiserChatMessages: {
    table: "messages",
    column: "channel",
    parent: organiserChats,
    parentColumn: "channel"
  },
  readCursors: { table: "read_cursors", userColumns: ["user_id"] },
  sendHistories: { table: "send_histories", userColumns: ["user_id"] },
  messageReports: { table: "message_reports", userColumns: ["reporter_id"] },
  chatMutes: { table: "chat_mutes", userColumns: ["user_id"] },

  eventDuties: { table: "event_duties", userColumns: ["user_id"] },
  busBroadcasts: { table: "bus_routes", userColumns: ["broadcaster_id"] },
  discountCodes: { table: "discount_codes", userColumns: ["collaborator_id"] },
  cashHandovers: { table: "cash_handovers", userColumns: ["collaborator_id"] },
  announcements: { table: "announcements", userColumns: ["sender_id"] }
};

/** Omitted from every table. Any other column is exported, a new one too. */
export const omittedColumns = [
  // Credentials.
  "password_hash",
  "refresh_token_hash",
  "previous_refresh_token_hash",
  "push_token",
  "qr_token",
  "token_hash",
  "checkout_url",
  // Values that only the server can read.
  "request_hash",
  "address_hash",
  "search_vector",
  // Staff notes, which can be about another person, such as a booking's previous holder.
  "note",
  "void_note",
  // Image data, which the archive holds as files.
  "full",
  "thumbnail"
];
