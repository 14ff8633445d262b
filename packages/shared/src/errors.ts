/** The HTTP status of each error code. A comment lists the `details` that the error carries. */
export const errorStatuses = {
  // Requests
  /** `issues`: `[{ field, message }]` */
  VALIDATION_FAILED: 400,
  /** `limitMegabytes` */
  PAYLOAD_TOO_LARGE: 413,
  UNAUTHENTICATED: 401,
  TOKEN_EXPIRED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  IDEMPOTENCY_CONFLICT: 409,
  /** From a password or code throttle: `reason`, `retryAfterMinutes`, `retryAfterHours` */
  RATE_LIMITED: 429,
  FEATURE_UNAVAILABLE: 409,
  INTERNAL_ERROR: 500,
  SERVER_BUSY: 503,

  // Preconditions
  /** `totalCents`, `expectedTotalCents` */
  PRICE_CHANGED: 409,
  /** `outstandingCents`, `expectedOutstandingCents` */
  BALANCE_CHANGED: 409,
  /** `version` */
  VERSION_CONFLICT: 409,
  /** `recipientCount`, `expectedRecipientCount` */
  RECIPIENT_COUNT_CHANGED: 409,

  // Accounts
  EMAIL_TAKEN: 409,
  INVALID_CREDENTIALS: 401,
  PASSWORD_INCORRECT: 403,
  RESET_CODE_INVALID: 400,
  LAST_STAFF_ACCOUNT: 409,
  MAIL_UNAVAILABLE: 503,

  // People
  CONNECTION_ALREADY_ANSWERED: 409,
  PEOPLE_CLOSED: 403,

  // Photos
  PHOTO_INVALID: 400,
  /** `limitMegapixels` */
  PHOTO_RESOLUTION_TOO_HIGH: 400,
  /** `limitPixels` */
  PHOTO_EDGE_TOO_LONG: 400,
  /** `limitMegabytes` */
  PHOTO_QUOTA_EXCEEDED: 409,
  PHOTO_NOT_OWNED: 400,

  // Events
  /** `missing`: `PublicationRequirement[]` */
  EVENT_INCOMPLETE: 409,
  EVENT_HAS_BOOKINGS: 409,
  EVENT_HAS_UNSETTLED_MONEY: 409,
  EVENT_CANCELLED: 409,
  EVENT_NOT_CANCELLABLE: 409,
  EVENT_NOT_DELETABLE: 409,
  LAST_BOOKABLE_OPTION: 409,
  /** `capacity`, `booked` */
  CAPACITY_BELOW_BOOKED: 409,
  ITEM_ALREADY_SOLD: 409,
  USER_NOT_COLLABORATOR: 409,

  // Bookings
  EVENT_NOT_OPEN: 409,
  ROOM_FULL: 409,
  /** `name`, `stock` */
  EXTRA_OUT_OF_STOCK: 409,
  /** `name` */
  EXTRA_SIZE_INVALID: 400,
  /** `maxInstalmentCount` */
  INSTALMENT_COUNT_TOO_HIGH: 400,
  COLLABORATOR_REQUIRED: 400,
  ALREADY_BOOKED: 409,
  BOOKING_INACTIVE: 409,
  BOOKING_REQUIRED: 403,
  CANCELLATION_NOT_REQUESTED: 409,
  TOO_MANY_UNPAID_BOOKINGS: 429,
  INSTALMENT_ALREADY_PAID: 409,
  /** `minDate`, `maxDate` */
  DUE_DATE_OUT_OF_RANGE: 400,
  OPTION_NOT_ON_SALE: 409,
  /** `name` */
  EXTRA_REQUIRES_BED: 400,
  CONDITIONS_NOT_ACCEPTED: 400,
  CONDITIONS_CHANGED: 409,

  // Discount codes
  DISCOUNT_CODE_INVALID: 400,
  DISCOUNT_CODE_EXPIRED: 409,
  DISCOUNT_CODE_NOT_APPLICABLE: 409,
  DISCOUNT_CODE_EXHAUSTED: 409,
  DISCOUNT_CODE_TAKEN: 409,
  /** `usedCount` */
  MAX_USES_BELOW_USED: 409,

  // Bus seats
  /** `name` */
  BUS_FULL: 409,
  BUS_SEATS_NOT_SOLD: 409,
  BUS_DEPARTED: 409,
  BUS_SEAT_DUPLICATE: 409,

  // Booking changes, transfers, waiting list and rooms
  /** `subtotalCents` */
  DISCOUNT_ABOVE_TOTAL: 400,
  RECIPIENT_NOT_FOUND: 400,
  RECIPIENT_ALREADY_BOOKED: 409,
  BOOKING_CHECKED_IN: 409,
  TRANSFER_IN_PROGRESS: 409,
  /** `state` */
  TRANSFER_STATE_INVALID: 409,
  /** `refundDueCents` */
  TRANSFER_REFUND_DUE: 409,
  ROOM_NOT_FULL: 409,
  ALREADY_WAITING: 409,
  /** `reason`, when it is `option` */
  ROOM_ASSIGNMENT_INVALID: 409,
  ALREADY_PAIRED: 409,
  /** `roomNumber` */
  ROOM_NUMBER_TAKEN: 409,
  /** `roomNumber`, `roommateRoomNumber` */
  ROOM_CHOICE_REQUIRED: 409,
  ROOM_RANGE_TAKEN: 409,
  /** `occupantCount` */
  BEDS_BELOW_OCCUPANCY: 409,

  // Questions and dance roles
  QUESTION_PRESET_TAKEN: 409,
  /** `limit` */
  TOO_MANY_QUESTIONS: 409,
  /** `questionId` */
  ANSWER_REQUIRED: 400,
  /** `questionId` */
  ANSWER_INVALID: 400,
  ANSWERS_CLOSED: 409,
  DANCE_ROLE_REQUIRED: 400,
  /** `reason`: the role */
  DANCE_ROLE_FULL: 409,

  // Access links and claims
  ACCESS_CODE_INVALID: 404,
  ATTENDEE_REGISTERED: 409,
  EVENT_NOT_PUBLISHED: 409,

  // Programme
  SESSION_DUPLICATE: 409,

  // Imports and exports
  EXPORT_TOO_LARGE: 409,
  /** `reason`, when it is `xls` or `pdf` */
  IMPORT_FILE_UNREADABLE: 400,
  IMPORT_WORKBOOK_TOO_LARGE: 413,
  /** `limitRows` */
  IMPORT_TOO_MANY_ROWS: 413,
  /** `columns`: `string[]` */
  IMPORT_COLUMNS_MISSING: 400,
  IMPORT_EMPTY: 400,
  /** `issues`: `ImportIssue[]`, `issueCount` */
  IMPORT_ROWS_INVALID: 400,
  /** `options`, `collaborators`: `string[]` */
  IMPORT_VALUES_UNMAPPED: 400,

  // Bank statements
  /** `line` */
  STATEMENT_RECORD_INVALID: 400,
  /** `line` */
  STATEMENT_TOTALS_MISMATCH: 400,
  STATEMENT_TRUNCATED: 400,
  /** `currency` */
  STATEMENT_CURRENCY_UNSUPPORTED: 400,
  /** `unassignedCents` */
  AMOUNT_ABOVE_CREDIT: 400,
  CREDIT_ALREADY_RESOLVED: 409,
  PAYMENT_NOT_LINKABLE: 409,

  // Payments
  /** `outstandingCents` */
  AMOUNT_ABOVE_BALANCE: 400,
  /** `minimumCents` */
  AMOUNT_BELOW_MINIMUM: 400,
  PAYMENT_IN_PROGRESS: 409,
  GATEWAY_UNAVAILABLE: 503,
  PAYMENT_NOT_VOIDABLE: 409,
  PAYMENT_ALREADY_SUCCEEDED: 409,
  PAYMENT_ALREADY_FAILED: 409,
  REFUND_ENTRY_NOT_VOIDABLE: 409,
  /** `refundDueCents`, `expectedRefundDueCents` */
  REFUND_DUE_CHANGED: 409,
  /** `heldCents`, `expectedHeldCents` */
  CASH_HELD_CHANGED: 409,
  /** `heldCents` */
  AMOUNT_ABOVE_CASH_HELD: 400,
  /** `refundDueCents` */
  AMOUNT_ABOVE_REFUND_DUE: 400,
  RECEIVED_DATE_IN_FUTURE: 400,
  BOOKING_NOT_PENDING: 409,
  IBAN_INVALID: 400,
  ACCOUNT_HOLDER_REQUIRED: 400,

  // Entry
  CHECK_IN_CHANGED: 409,

  // Bus and location sharing
  /** `name` */
  BUS_ROUTE_HAS_BROADCASTER: 409,
  NOT_BUS_BROADCASTER: 409,
  BUS_HAS_PASSENGERS: 409,
  EVENT_NOT_RUNNING: 409,
  LOCATION_SHARING_DISABLED: 409,

  // Chat
  CHAT_MUTED: 403,
  TRANSLATOR_UNAVAILABLE: 503
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: Record<string, unknown>;
}

/** The `params.code` of each custom Zod issue in the shared schemas. */
export const fieldErrorCodes = [
  "TEXT_INVALID",
  "PHONE_INVALID",
  "DATE_OUT_OF_RANGE",
  "TIME_ZONE_INVALID",
  "END_BEFORE_START",
  "END_NOT_AFTER_START",
  "LAST_DUE_DATE_AFTER_END",
  "PRICE_STEP_DATE_REPEATED",
  "CHOICE_COUNT_INVALID",
  "AMOUNT_INVALID",
  "AMOUNT_AMBIGUOUS"
] as const;

export type FieldErrorCode = (typeof fieldErrorCodes)[number];
