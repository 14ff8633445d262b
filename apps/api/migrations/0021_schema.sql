CREATE TABLE "bank_credits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bank_credits_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"date" date NOT NULL,
	"value_date" date,
	"amount_cents" integer NOT NULL,
	"description" text NOT NULL,
	"balance_cents" bigint,
	"account" text,
	"is_queued" boolean NOT NULL,
	"similar_credit_id" uuid,
	"dismissal_reason" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "bank_credits_serialNumber_unique" UNIQUE("serial_number"),
	CONSTRAINT "credit_amount_positive" CHECK ("bank_credits"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "credit_assignments" (
	"credit_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"is_already_recorded" boolean NOT NULL,
	"request_id" uuid,
	"request_hash" text,
	CONSTRAINT "credit_assignments_credit_id_payment_id_pk" PRIMARY KEY("credit_id","payment_id"),
	CONSTRAINT "assignment_amount_positive" CHECK ("credit_assignments"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "imported_rows" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"import_id" uuid NOT NULL,
	"name_hash" text NOT NULL,
	"phone_hash" text,
	"email_hash" text,
	"details_hash" text
);
--> statement-breakpoint
ALTER TABLE "bank_credits" ADD CONSTRAINT "bank_credits_similar_credit_id_bank_credits_id_fk" FOREIGN KEY ("similar_credit_id") REFERENCES "public"."bank_credits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_assignments" ADD CONSTRAINT "credit_assignments_credit_id_bank_credits_id_fk" FOREIGN KEY ("credit_id") REFERENCES "public"."bank_credits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_assignments" ADD CONSTRAINT "credit_assignments_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_rows" ADD CONSTRAINT "imported_rows_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bank_credits_date_index" ON "bank_credits" USING btree ("date");--> statement-breakpoint
CREATE INDEX "bank_credits_queued" ON "bank_credits" USING btree ("serial_number") WHERE "bank_credits"."is_queued";--> statement-breakpoint
CREATE INDEX "credit_assignments_payment_id_index" ON "credit_assignments" USING btree ("payment_id");