-- The two rows of a pair reference each other, so both get the same room_id.
UPDATE "room_assignments"
SET "room_id" = md5(least("booking_id", "roommate_booking_id")::text)::uuid
WHERE "roommate_booking_id" IS NOT NULL;
