CREATE TABLE "organiser_settings" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"account_holder" text,
	"iban" text,
	"bizum_phone" text,
	"address" text,
	"vat_percent" numeric(4, 2),
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "beneficiary_id" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "recorded_by" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "received_date" date;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "checkout_id" uuid;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "organiser_address" text;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "vat_percent" numeric(4, 2);--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "beneficiary_name" text;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "option_name" text;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "discount_code" text;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "code_discount_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "bus_route_names" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_beneficiary_id_users_id_fk" FOREIGN KEY ("beneficiary_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payments_beneficiary_id_index" ON "payments" USING btree ("beneficiary_id") WHERE "payments"."beneficiary_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_checkout_id_index" ON "payments" USING btree ("checkout_id") WHERE "payments"."checkout_id" is not null;