ALTER TABLE "bookings" ADD COLUMN "retained_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "pending_payment_id" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "pending_payment_cents" integer DEFAULT 0 NOT NULL;