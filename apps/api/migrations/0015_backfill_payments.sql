UPDATE "bookings"
SET "pending_payment_id" = "payments"."id", "pending_payment_cents" = "payments"."amount_cents"
FROM "payments"
WHERE "payments"."booking_id" = "bookings"."id"
  AND "payments"."state" = 'pending'
  AND "payments"."checkout_url" IS NOT NULL;
--> statement-breakpoint
-- The holder at the time of a refund is the sender of the next transfer, or else the current holder.
UPDATE "refunds"
SET "holder_id" = coalesce(
  (
    SELECT "from_user_id" FROM "booking_transfers"
    WHERE "booking_id" = "refunds"."booking_id" AND "state" = 'approved'
    ORDER BY "serial_number"
    OFFSET (
      SELECT count(*) FROM "booking_history"
      WHERE "booking_id" = "refunds"."booking_id" AND "action" = 'transferred' AND "created_at" <= "refunds"."created_at"
    )
    LIMIT 1
  ),
  (SELECT "user_id" FROM "bookings" WHERE "id" = "refunds"."booking_id")
)
WHERE "holder_id" IS NULL;
--> statement-breakpoint
-- Release 1 kept no replaced code. Its holder is certain only for a booking with a single transfer.
INSERT INTO "replaced_codes" ("token_hash", "holder_id")
SELECT "scans"."token_hash", "transfers"."from_user_ids"[1]
FROM "scans"
JOIN (
  SELECT "booking_id", array_agg("from_user_id") AS "from_user_ids"
  FROM "booking_transfers" WHERE "state" = 'approved'
  GROUP BY "booking_id" HAVING count(*) = 1
) AS "transfers" USING ("booking_id")
WHERE "scans"."reason" = 'unknown_code'
ON CONFLICT DO NOTHING;
