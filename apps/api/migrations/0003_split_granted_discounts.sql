UPDATE "bookings"
SET "granted_room_discount_cents" = least("discount_cents", "room_price_cents"),
	"granted_extras_discount_cents" = greatest("discount_cents" - "room_price_cents", 0)
WHERE "discount_cents" > 0;
