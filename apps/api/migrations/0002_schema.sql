ALTER TABLE "bookings" ADD COLUMN "granted_room_discount_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "granted_extras_discount_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "instalment_plan" jsonb;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "address_hash" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX "bookings_address_hash_index" ON "bookings" USING btree ("address_hash") WHERE "bookings"."address_hash" is not null;