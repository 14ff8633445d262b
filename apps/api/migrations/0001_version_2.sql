ALTER TABLE "bookings" ADD COLUMN "retained_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "pending_payment_id" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "pending_payment_cents" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "granted_room_discount_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "granted_extras_discount_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "instalment_plan" jsonb;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "address_hash" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX "bookings_address_hash_index" ON "bookings" USING btree ("address_hash") WHERE "bookings"."address_hash" is not null;
--> statement-breakpoint
UPDATE "bookings"
SET "granted_room_discount_cents" = least("discount_cents", "room_price_cents"),
	"granted_extras_discount_cents" = greatest("discount_cents" - "room_price_cents", 0)
WHERE "discount_cents" > 0;
--> statement-breakpoint
CREATE TABLE "favourite_sessions" (
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "favourite_sessions_user_id_session_id_pk" PRIMARY KEY("user_id","session_id")
);
--> statement-breakpoint
ALTER TABLE "bus_routes" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "bus_stops" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "programme_sessions" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "venue_points" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "favourite_sessions" ADD CONSTRAINT "favourite_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_sessions" ADD CONSTRAINT "favourite_sessions_session_id_programme_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."programme_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "favourite_sessions_session_id_index" ON "favourite_sessions" USING btree ("session_id");
--> statement-breakpoint
ALTER TABLE "event_duties" DROP CONSTRAINT "event_duties_event_id_events_id_fk";
--> statement-breakpoint
ALTER TABLE "extras" DROP CONSTRAINT "extras_event_id_events_id_fk";
--> statement-breakpoint
ALTER TABLE "room_options" DROP CONSTRAINT "room_options_event_id_events_id_fk";
--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "cancellation_note" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "extras" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "room_inventory" ADD COLUMN "is_cancelled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "room_options" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "room_assignments" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "event_duties" ADD CONSTRAINT "event_duties_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extras" ADD CONSTRAINT "extras_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_options" ADD CONSTRAINT "room_options_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE TABLE "replaced_codes" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"holder_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "is_settled_manually" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "recheck_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "kind" text DEFAULT 'refund' NOT NULL;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "holder_id" uuid;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "voided_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "replaced_codes" ADD CONSTRAINT "replaced_codes_holder_id_users_id_fk" FOREIGN KEY ("holder_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_holder_id_users_id_fk" FOREIGN KEY ("holder_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payments_recheck_until_index" ON "payments" USING btree ("recheck_until") WHERE "payments"."recheck_until" is not null;
--> statement-breakpoint
CREATE TABLE "resource_changes" (
	"transaction_id" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"audience" text NOT NULL,
	"tag" text NOT NULL,
	"logged_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE INDEX "resource_changes_audience_transaction_id_index" ON "resource_changes" USING btree ("audience","transaction_id");--> statement-breakpoint
CREATE INDEX "resource_changes_transaction_id_index" ON "resource_changes" USING btree ("transaction_id");
--> statement-breakpoint
CREATE TABLE "report_copies" (
	"message_id" uuid PRIMARY KEY NOT NULL,
	"sender_name" text NOT NULL,
	"text" text,
	"photo_url" text,
	"photo_aspect_ratio" double precision,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "announcements" DROP CONSTRAINT "announcements_event_id_events_id_fk";
--> statement-breakpoint
ALTER TABLE "translations" DROP CONSTRAINT "translations_record_id_field_target_pk";--> statement-breakpoint
ALTER TABLE "translations" ADD CONSTRAINT "translations_record_id_field_target_source_pk" PRIMARY KEY("record_id","field","target","source");--> statement-breakpoint
ALTER TABLE "translations" ADD COLUMN "is_detected" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "report_copies" ADD CONSTRAINT "report_copies_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "bus_routes" DROP CONSTRAINT "bus_routes_event_id_events_id_fk";
--> statement-breakpoint
ALTER TABLE "bus_stops" DROP CONSTRAINT "bus_stops_event_id_events_id_fk";
--> statement-breakpoint
ALTER TABLE "programme_sessions" DROP CONSTRAINT "programme_sessions_event_id_events_id_fk";
--> statement-breakpoint
ALTER TABLE "venue_points" DROP CONSTRAINT "venue_points_event_id_events_id_fk";
--> statement-breakpoint
ALTER TABLE "bus_routes" ADD CONSTRAINT "bus_routes_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bus_stops" ADD CONSTRAINT "bus_stops_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programme_sessions" ADD CONSTRAINT "programme_sessions_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_points" ADD CONSTRAINT "venue_points_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "users" DROP CONSTRAINT "users_email_unique";--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "known_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_account_per_email" ON "users" USING btree ("email") WHERE "users"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "users_deleted_at_index" ON "users" USING btree ("deleted_at") WHERE "users"."deleted_at" is not null;
--> statement-breakpoint
ALTER TABLE "report_copies" DROP COLUMN "sender_name";
--> statement-breakpoint
UPDATE "admin_chats" SET "attendee_sequence" = coalesce((
	SELECT max("sequence") FROM "messages"
	WHERE "messages"."channel" = "admin_chats"."channel"
		AND "sender_id" = "admin_chats"."attendee_id"
		AND "deleted_at" IS NULL
), 0);
--> statement-breakpoint
-- Adds the spellings of `listSpellings` (obrien, mueller) to the names that are already stored.
WITH lower_case_names AS (
  SELECT id, lower(translate(normalize(name, NFC), 'ÄÖÜØÅÆŒŁĐÐÞ', 'äöüøåæœłđðþ')) AS name
  FROM users WHERE name !~ '^[A-Za-z0-9 ]*$'
), letter_variants AS (
  SELECT id, unnest(ARRAY[
    name,
    replace(replace(replace(replace(replace(name, 'ä', 'ae'), 'ö', 'oe'), 'ü', 'ue'), 'ø', 'oe'), 'å', 'aa')
  ]) AS name
  FROM lower_case_names
), unaccented_variants AS (
  SELECT id, lower(regexp_replace(
    normalize(
      translate(replace(replace(replace(replace(name, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th'), 'øłđðı', 'olddi'),
      NFD
    ),
    '(?<=[A-Za-z])[\u0300-\u036f]+', '', 'g'
  )) AS name
  FROM letter_variants
), spellings AS (
  SELECT id, unnest(ARRAY[
    regexp_replace(name, '[''`´‘’ʼ·]', ' ', 'g'),
    regexp_replace(name, '[''`´‘’ʼ·]', '', 'g'),
    regexp_replace(name, '[-''`´‘’ʼ·\u2010-\u2013]', '', 'g')
  ]) AS name
  FROM unaccented_variants
), index_words AS (
  SELECT id, array_agg(DISTINCT word) AS words
  FROM spellings, regexp_split_to_table(normalize(name, NFC), '[^[:alnum:]]+') AS word
  WHERE word <> '' GROUP BY id
)
UPDATE users SET search_vector = search_vector || array_to_tsvector(words)
FROM index_words WHERE index_words.id = users.id;
--> statement-breakpoint
-- The blocker has already seen these names in the list of blocked people.
UPDATE blocks SET known_name = users.name FROM users WHERE users.id = blocks.blocked_id;
--> statement-breakpoint
-- Rows that a request stored while its user was being deleted.
UPDATE booking_transfers SET state = 'withdrawn'
WHERE state IN ('offered', 'accepted')
  AND EXISTS (SELECT FROM users WHERE id IN (from_user_id, to_user_id) AND deleted_at IS NOT NULL);
--> statement-breakpoint
WITH deleted_entries AS (
  DELETE FROM waitlist_entries USING users
  WHERE users.id = user_id AND deleted_at IS NOT NULL
  RETURNING room_option_id, held_until
)
UPDATE room_inventory SET booked = booked - hold_count
FROM (SELECT room_option_id, count(held_until) AS hold_count FROM deleted_entries GROUP BY room_option_id) AS holds
WHERE holds.room_option_id = room_inventory.room_option_id;
--> statement-breakpoint
ALTER TABLE "scans" DROP CONSTRAINT "scans_event_id_events_id_fk";
--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE "send_histories" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"send_times" timestamp with time zone[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "send_histories" ADD CONSTRAINT "send_histories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "refunds" ALTER COLUMN "holder_id" SET NOT NULL;
--> statement-breakpoint
DROP INDEX "users_one_account_per_email";--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "terms_accepted_at" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_registered" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "contact_email" text;--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_account_per_email" ON "users" USING btree ("email") WHERE "users"."deleted_at" is null and "users"."is_registered";--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_unregistered_has_no_access" CHECK ("users"."is_registered" or ("users"."email" = '' and "users"."password_hash" = '' and "users"."role" = 'attendee' and not "users"."listed"));
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE "access_links" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "access_links_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "recipient_role" text;--> statement-breakpoint
ALTER TABLE "access_links" ADD CONSTRAINT "access_links_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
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
--> statement-breakpoint
ALTER TABLE "bank_credits" ADD COLUMN "imported_by" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "bank_credits" ADD CONSTRAINT "bank_credits_imported_by_users_id_fk" FOREIGN KEY ("imported_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE TABLE "import_mappings" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"option_mapping" jsonb NOT NULL,
	"collaborator_mapping" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "import_mappings" ADD CONSTRAINT "import_mappings_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE TABLE "booking_bus_seats" (
	"id" uuid PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"route_id" uuid,
	"stop_id" uuid,
	"route_name" text NOT NULL,
	"price_cents" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "booking_notes" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"text" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seat_inventory" (
	"route_id" uuid PRIMARY KEY NOT NULL,
	"seat_count" integer NOT NULL,
	"booked" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "booked_within_seat_count" CHECK ("seat_inventory"."booked" between 0 and "seat_inventory"."seat_count")
);
--> statement-breakpoint
CREATE TABLE "discount_code_inventory" (
	"code_id" uuid PRIMARY KEY NOT NULL,
	"max_uses" integer,
	"used_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "used_within_max_uses" CHECK ("discount_code_inventory"."used_count" between 0 and coalesce("discount_code_inventory"."max_uses", "discount_code_inventory"."used_count"))
);
--> statement-breakpoint
CREATE TABLE "discount_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"code" text NOT NULL,
	"percent" integer,
	"amount_cents" integer,
	"room_option_ids" uuid[] NOT NULL,
	"expiry_date" date,
	"collaborator_id" uuid,
	"commission_percent" integer,
	"is_enabled" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "extra_size_inventory" (
	"extra_id" uuid NOT NULL,
	"size" text NOT NULL,
	"stock" integer NOT NULL,
	"sold" integer NOT NULL,
	CONSTRAINT "extra_size_inventory_extra_id_size_pk" PRIMARY KEY("extra_id","size"),
	CONSTRAINT "size_stock_not_negative" CHECK ("extra_size_inventory"."stock" >= 0 and "extra_size_inventory"."sold" >= 0)
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "is_attendee_registered" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "origin" text DEFAULT 'self' NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "booked_by" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "discount_code_id" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "discount_code" jsonb;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "code_discount_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "referrer_id" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "commission_percent" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "min_first_payment_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "payment_reported_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "accepted_conditions" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "conditions_accepted_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "bus_routes" ADD COLUMN "price_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "venue_address" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "conditions" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "min_first_payment_cents" integer DEFAULT 100 NOT NULL;--> statement-breakpoint
ALTER TABLE "extra_inventory" ADD COLUMN "has_size_stocks" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "extras" ADD COLUMN "requires_bed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "room_options" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "room_options" ADD COLUMN "description" text;--> statement-breakpoint
ALTER TABLE "room_options" ADD COLUMN "sale_status" text DEFAULT 'on_sale' NOT NULL;--> statement-breakpoint
ALTER TABLE "room_options" ADD COLUMN "beds_per_room" integer DEFAULT 2 NOT NULL;--> statement-breakpoint
ALTER TABLE "room_options" ADD COLUMN "price_steps" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "booking_bus_seats" ADD CONSTRAINT "booking_bus_seats_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_bus_seats" ADD CONSTRAINT "booking_bus_seats_route_id_bus_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."bus_routes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_bus_seats" ADD CONSTRAINT "booking_bus_seats_stop_id_bus_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."bus_stops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_notes" ADD CONSTRAINT "booking_notes_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seat_inventory" ADD CONSTRAINT "seat_inventory_route_id_bus_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."bus_routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discount_code_inventory" ADD CONSTRAINT "discount_code_inventory_code_id_discount_codes_id_fk" FOREIGN KEY ("code_id") REFERENCES "public"."discount_codes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discount_codes" ADD CONSTRAINT "discount_codes_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discount_codes" ADD CONSTRAINT "discount_codes_collaborator_id_users_id_fk" FOREIGN KEY ("collaborator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extra_size_inventory" ADD CONSTRAINT "extra_size_inventory_extra_id_extras_id_fk" FOREIGN KEY ("extra_id") REFERENCES "public"."extras"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "booking_bus_seats_one_per_route" ON "booking_bus_seats" USING btree ("booking_id","route_id");--> statement-breakpoint
CREATE INDEX "booking_bus_seats_route_id_index" ON "booking_bus_seats" USING btree ("route_id");--> statement-breakpoint
CREATE INDEX "booking_bus_seats_stop_id_index" ON "booking_bus_seats" USING btree ("stop_id");--> statement-breakpoint
CREATE UNIQUE INDEX "discount_codes_unique_per_event" ON "discount_codes" USING btree ("event_id","code");--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_booked_by_users_id_fk" FOREIGN KEY ("booked_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_discount_code_id_discount_codes_id_fk" FOREIGN KEY ("discount_code_id") REFERENCES "public"."discount_codes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_referrer_id_users_id_fk" FOREIGN KEY ("referrer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bookings_booked_by_index" ON "bookings" USING btree ("booked_by") WHERE "bookings"."booked_by" is not null;
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "earlier_room_prices" jsonb DEFAULT '{}'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE "booking_transfers" ADD COLUMN "accepted_conditions" text;--> statement-breakpoint
ALTER TABLE "booking_transfers" ADD COLUMN "conditions_accepted_at" timestamp with time zone;
--> statement-breakpoint
CREATE TABLE "boardings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"scanner_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"booking_id" uuid,
	"scanned_at" timestamp with time zone NOT NULL,
	"result" text NOT NULL,
	"admission" text NOT NULL,
	"route_id" uuid NOT NULL,
	"reason" text
);
--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "handover" jsonb;--> statement-breakpoint
ALTER TABLE "boardings" ADD CONSTRAINT "boardings_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boardings" ADD CONSTRAINT "boardings_scanner_id_users_id_fk" FOREIGN KEY ("scanner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boardings" ADD CONSTRAINT "boardings_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boardings" ADD CONSTRAINT "boardings_route_id_bus_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."bus_routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "boardings_route_id_booking_id_index" ON "boardings" USING btree ("route_id","booking_id");
--> statement-breakpoint
CREATE TABLE "booking_answers" (
	"booking_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"value" text NOT NULL,
	CONSTRAINT "booking_answers_booking_id_question_id_pk" PRIMARY KEY("booking_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "questions_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"event_id" uuid NOT NULL,
	"type" text NOT NULL,
	"preset" text,
	"label" text NOT NULL,
	"choices" text[] NOT NULL,
	"is_required" boolean NOT NULL,
	"requires_bed" boolean NOT NULL,
	"room_option_ids" uuid[] NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "dance_role" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "has_questions" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "answer_lead_days" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "asks_dance_role" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "max_role_imbalance" integer;--> statement-breakpoint
ALTER TABLE "room_assignments" ADD COLUMN "room_id" uuid;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD COLUMN "dance_role" text;--> statement-breakpoint
ALTER TABLE "booking_answers" ADD CONSTRAINT "booking_answers_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_answers" ADD CONSTRAINT "booking_answers_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "booking_answers_question_id_index" ON "booking_answers" USING btree ("question_id");--> statement-breakpoint
CREATE UNIQUE INDEX "questions_unique_preset_per_event" ON "questions" USING btree ("event_id","preset");--> statement-breakpoint
CREATE INDEX "room_assignments_room_id_index" ON "room_assignments" USING btree ("room_id");
--> statement-breakpoint
-- The two rows of a pair reference each other, so both get the same room_id.
UPDATE "room_assignments"
SET "room_id" = md5(least("booking_id", "roommate_booking_id")::text)::uuid
WHERE "roommate_booking_id" IS NOT NULL;
--> statement-breakpoint
ALTER TABLE "booking_bus_seats" ADD COLUMN "reminder_date" date;
--> statement-breakpoint
ALTER TABLE "room_assignments" DROP CONSTRAINT "room_assignments_roommateBookingId_unique";--> statement-breakpoint
ALTER TABLE "room_assignments" DROP CONSTRAINT "room_assignments_roommate_booking_id_bookings_id_fk";
--> statement-breakpoint
ALTER TABLE "room_assignments" DROP COLUMN "roommate_booking_id";
--> statement-breakpoint
ALTER TABLE "room_inventory" ADD COLUMN "min_event_version" integer DEFAULT 1 NOT NULL;
--> statement-breakpoint
CREATE TABLE "sales_notices" (
	"event_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_subscribed_to_new_events" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "announcements" ADD COLUMN "audience" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "announcements" ADD COLUMN "is_emailed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sales_notices" ADD CONSTRAINT "sales_notices_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
insert into sales_notices (event_id) select id from events where publication_status <> 'draft' on conflict do nothing;
--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "method" text;
--> statement-breakpoint
-- Release 1 left a deleted user's booking active. As a cancellation request, staff find it and release its bed.
UPDATE bookings SET cancellation_requested_at = users.deleted_at
FROM users, events
WHERE users.id = bookings.user_id AND users.deleted_at IS NOT NULL
  AND events.id = bookings.event_id AND events.end_date >= current_date
  AND bookings.status IN ('confirmed', 'paid')
  AND bookings.checked_in_at IS NULL AND bookings.cancellation_requested_at IS NULL;
