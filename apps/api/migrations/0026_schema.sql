ALTER TABLE "booking_transfers" ADD COLUMN "accepted_conditions" text;--> statement-breakpoint
ALTER TABLE "booking_transfers" ADD COLUMN "conditions_accepted_at" timestamp with time zone;