CREATE TABLE "attempt_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_refresh_token_hash" text,
	"push_token" text,
	"push_platform" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "auth_sessions_refreshTokenHash_unique" UNIQUE("refresh_token_hash"),
	CONSTRAINT "auth_sessions_previousRefreshTokenHash_unique" UNIQUE("previous_refresh_token_hash"),
	CONSTRAINT "auth_sessions_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "users_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"name" text NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	"phone" text NOT NULL,
	"city" text,
	"photo_url" text,
	"role" text DEFAULT 'attendee' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"listed" boolean DEFAULT false NOT NULL,
	"biometric_enabled" boolean DEFAULT false NOT NULL,
	"terms_accepted_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "users_serialNumber_unique" UNIQUE("serial_number"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "announcements_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"event_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"recipient_count" integer NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"state" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "booking_extras" (
	"booking_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"extra_id" uuid NOT NULL,
	"name" text NOT NULL,
	"size" text,
	"qty" integer NOT NULL,
	"price_cents" integer NOT NULL,
	CONSTRAINT "booking_extras_booking_id_index_pk" PRIMARY KEY("booking_id","index")
);
--> statement-breakpoint
CREATE TABLE "booking_history" (
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "booking_history_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" uuid NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid,
	"amount_cents" integer,
	"note" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "booking_history_booking_id_id_pk" PRIMARY KEY("booking_id","id")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bookings_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"room_option_id" uuid NOT NULL,
	"room_type" text NOT NULL,
	"room_price_cents" integer NOT NULL,
	"roommate_name" text,
	"discount_cents" integer DEFAULT 0 NOT NULL,
	"total_cents" integer NOT NULL,
	"paid_cents" integer DEFAULT 0 NOT NULL,
	"refunded_cents" integer DEFAULT 0 NOT NULL,
	"method" text NOT NULL,
	"collaborator_id" uuid,
	"qr_token" text NOT NULL,
	"checked_in_at" timestamp with time zone,
	"cancellation_requested_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"outstanding_cents" integer NOT NULL,
	"refund_due_cents" integer DEFAULT 0 NOT NULL,
	"next_due_date" date,
	"expires_at" timestamp with time zone,
	CONSTRAINT "bookings_qrToken_unique" UNIQUE("qr_token")
);
--> statement-breakpoint
CREATE TABLE "instalments" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	"paid_cents" integer DEFAULT 0 NOT NULL,
	"due_date" date NOT NULL,
	"last_reminder_kind" text,
	CONSTRAINT "instalments_booking_id_index_pk" PRIMARY KEY("booking_id","index")
);
--> statement-breakpoint
CREATE TABLE "booking_transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "booking_transfers_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" uuid NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"state" text DEFAULT 'offered' NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "extra_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"request_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bus_routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"name" text NOT NULL,
	"position" jsonb,
	"broadcaster_id" uuid
);
--> statement-breakpoint
CREATE TABLE "bus_stops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"time" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "admin_chats" (
	"channel" text PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"attendee_id" uuid NOT NULL,
	"last_message_id" uuid NOT NULL,
	"attendee_sequence" integer NOT NULL,
	"staff_read_sequence" integer DEFAULT 0 NOT NULL,
	"activity_number" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "admin_chats_activity_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"inbox_rank" bigint GENERATED ALWAYS AS (activity_number + case when attendee_sequence > staff_read_sequence then 1000000000000000 else 0 end) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "channel_counters" (
	"channel" text PRIMARY KEY NOT NULL,
	"sequence" integer NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_mutes" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chat_mutes_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "chat_mutes_user_id_event_id_pk" PRIMARY KEY("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "message_reports" (
	"message_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "message_reports_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"reason" text NOT NULL,
	CONSTRAINT "message_reports_message_id_reporter_id_pk" PRIMARY KEY("message_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"channel" text NOT NULL,
	"sequence" integer NOT NULL,
	"revision" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text,
	"photo_url" text,
	"photo_aspect_ratio" double precision,
	"reply_to_id" uuid,
	"sent_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "read_cursors" (
	"channel" text NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	CONSTRAINT "read_cursors_user_id_channel_pk" PRIMARY KEY("user_id","channel")
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "scans_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"event_id" uuid NOT NULL,
	"scanner_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"booking_id" uuid,
	"scanned_at" timestamp with time zone NOT NULL,
	"result" text NOT NULL,
	"reason" text,
	"checked_in_at" timestamp with time zone,
	"admission" text NOT NULL,
	"is_conflict" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_duties" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"duty" text NOT NULL,
	CONSTRAINT "event_duties_event_id_user_id_duty_pk" PRIMARY KEY("event_id","user_id","duty")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"description" text NOT NULL,
	"cover_photo_url" text,
	"time_zone" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"publication_status" text DEFAULT 'draft' NOT NULL,
	"max_instalments" integer NOT NULL,
	"last_due_date" date NOT NULL,
	"card_hold_minutes" integer DEFAULT 60 NOT NULL,
	"cash_hold_days" integer DEFAULT 7 NOT NULL,
	"whatsapp_number" text NOT NULL,
	"programme_ends_at" timestamp with time zone,
	"bus_ends_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "extra_inventory" (
	"extra_id" uuid PRIMARY KEY NOT NULL,
	"stock" integer NOT NULL,
	"sold" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "stock_not_negative" CHECK ("extra_inventory"."stock" >= 0 and "extra_inventory"."sold" >= 0)
);
--> statement-breakpoint
CREATE TABLE "extras" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "extras_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"event_id" uuid NOT NULL,
	"name" text NOT NULL,
	"price_cents" integer NOT NULL,
	"sizes" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "room_inventory" (
	"room_option_id" uuid PRIMARY KEY NOT NULL,
	"capacity" integer NOT NULL,
	"booked" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "booked_within_capacity" CHECK ("room_inventory"."booked" between 0 and "room_inventory"."capacity")
);
--> statement-breakpoint
CREATE TABLE "room_options" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "room_options_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"event_id" uuid NOT NULL,
	"type" text NOT NULL,
	"price_cents" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "location_shares" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"position" jsonb,
	CONSTRAINT "location_shares_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"event_id" uuid NOT NULL,
	"booking_id" uuid,
	"announcement_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "cash_handovers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "cash_handovers_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"event_id" uuid NOT NULL,
	"collaborator_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"note" text,
	"received_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"voided_by" uuid,
	"voided_at" timestamp with time zone,
	CONSTRAINT "handover_amount_positive" CHECK ("cash_handovers"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"payer_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"method" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"collected_by" uuid,
	"provider_ref" text,
	"checkout_url" text,
	"retry_ids" uuid[] DEFAULT '{}' NOT NULL,
	"void_note" text,
	"voided_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payment_amount_positive" CHECK ("payments"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "receipt_counter" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"last_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"number" integer PRIMARY KEY NOT NULL,
	"payment_id" uuid NOT NULL,
	"booking_reference" text NOT NULL,
	"organiser_name" text NOT NULL,
	"organiser_tax_id" text NOT NULL,
	"payer_name" text NOT NULL,
	"event_name" text NOT NULL,
	"time_zone" text NOT NULL,
	"collector_name" text,
	"remaining_cents" integer NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	CONSTRAINT "receipts_paymentId_unique" UNIQUE("payment_id")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"recorded_by" uuid NOT NULL,
	"note" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"usage" text DEFAULT 'private' NOT NULL,
	"full" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "programme_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"title" text NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"room" text NOT NULL,
	"teacher" text,
	"level" text,
	CONSTRAINT "end_after_start" CHECK ("programme_sessions"."end" > "programme_sessions"."start")
);
--> statement-breakpoint
CREATE TABLE "room_assignments" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"roommate_booking_id" uuid,
	"room_number" text,
	CONSTRAINT "room_assignments_roommateBookingId_unique" UNIQUE("roommate_booking_id")
);
--> statement-breakpoint
CREATE TABLE "translations" (
	"record_id" uuid NOT NULL,
	"field" text NOT NULL,
	"target" text NOT NULL,
	"source" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "translations_record_id_field_target_pk" PRIMARY KEY("record_id","field","target")
);
--> statement-breakpoint
CREATE TABLE "venue_points" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "waitlist_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "waitlist_entries_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"room_option_id" uuid NOT NULL,
	"held_until" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "waitlist_entries_userId_eventId_unique" UNIQUE("user_id","event_id")
);
--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_extras" ADD CONSTRAINT "booking_extras_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_extras" ADD CONSTRAINT "booking_extras_extra_id_extras_id_fk" FOREIGN KEY ("extra_id") REFERENCES "public"."extras"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_history" ADD CONSTRAINT "booking_history_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_history" ADD CONSTRAINT "booking_history_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_room_option_id_room_options_id_fk" FOREIGN KEY ("room_option_id") REFERENCES "public"."room_options"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_collaborator_id_users_id_fk" FOREIGN KEY ("collaborator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "instalments" ADD CONSTRAINT "instalments_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_transfers" ADD CONSTRAINT "booking_transfers_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_transfers" ADD CONSTRAINT "booking_transfers_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_transfers" ADD CONSTRAINT "booking_transfers_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bus_routes" ADD CONSTRAINT "bus_routes_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bus_routes" ADD CONSTRAINT "bus_routes_broadcaster_id_users_id_fk" FOREIGN KEY ("broadcaster_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bus_stops" ADD CONSTRAINT "bus_stops_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bus_stops" ADD CONSTRAINT "bus_stops_route_id_bus_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."bus_routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "admin_chats" ADD CONSTRAINT "admin_chats_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_mutes" ADD CONSTRAINT "chat_mutes_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_mutes" ADD CONSTRAINT "chat_mutes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_scanner_id_users_id_fk" FOREIGN KEY ("scanner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_duties" ADD CONSTRAINT "event_duties_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_duties" ADD CONSTRAINT "event_duties_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extra_inventory" ADD CONSTRAINT "extra_inventory_extra_id_extras_id_fk" FOREIGN KEY ("extra_id") REFERENCES "public"."extras"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extras" ADD CONSTRAINT "extras_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_inventory" ADD CONSTRAINT "room_inventory_room_option_id_room_options_id_fk" FOREIGN KEY ("room_option_id") REFERENCES "public"."room_options"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_options" ADD CONSTRAINT "room_options_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_shares" ADD CONSTRAINT "location_shares_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_shares" ADD CONSTRAINT "location_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_handovers" ADD CONSTRAINT "cash_handovers_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_handovers" ADD CONSTRAINT "cash_handovers_collaborator_id_users_id_fk" FOREIGN KEY ("collaborator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_handovers" ADD CONSTRAINT "cash_handovers_received_by_users_id_fk" FOREIGN KEY ("received_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_handovers" ADD CONSTRAINT "cash_handovers_voided_by_users_id_fk" FOREIGN KEY ("voided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_payer_id_users_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_collected_by_users_id_fk" FOREIGN KEY ("collected_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programme_sessions" ADD CONSTRAINT "programme_sessions_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_assignments" ADD CONSTRAINT "room_assignments_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_assignments" ADD CONSTRAINT "room_assignments_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_assignments" ADD CONSTRAINT "room_assignments_roommate_booking_id_bookings_id_fk" FOREIGN KEY ("roommate_booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_points" ADD CONSTRAINT "venue_points_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_room_option_id_room_options_id_fk" FOREIGN KEY ("room_option_id") REFERENCES "public"."room_options"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_sessions_user_id_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_search_vector_index" ON "users" USING gin ("search_vector") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role") WHERE "users"."role" <> 'attendee';--> statement-breakpoint
CREATE INDEX "announcements_event_id_serial_number_index" ON "announcements" USING btree ("event_id","serial_number");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "connections_one_per_pair" ON "connections" USING btree ("event_id",least("from_user_id", "to_user_id"),greatest("from_user_id", "to_user_id"));--> statement-breakpoint
CREATE INDEX "connections_from_user_id_event_id_index" ON "connections" USING btree ("from_user_id","event_id");--> statement-breakpoint
CREATE INDEX "connections_to_user_id_event_id_index" ON "connections" USING btree ("to_user_id","event_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_active_per_user" ON "bookings" USING btree ("event_id","user_id") WHERE "bookings"."status" in ('pending', 'confirmed', 'paid');--> statement-breakpoint
CREATE INDEX "bookings_user_id_index" ON "bookings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bookings_event_id_serial_number_index" ON "bookings" USING btree ("event_id","serial_number");--> statement-breakpoint
CREATE INDEX "bookings_event_id_status_serial_number_index" ON "bookings" USING btree ("event_id","status","serial_number");--> statement-breakpoint
CREATE INDEX "bookings_event_id_next_due_date_index" ON "bookings" USING btree ("event_id","next_due_date");--> statement-breakpoint
CREATE INDEX "bookings_room_option_id_serial_number_index" ON "bookings" USING btree ("room_option_id","serial_number");--> statement-breakpoint
CREATE INDEX "bookings_expires_at_index" ON "bookings" USING btree ("expires_at") WHERE "bookings"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "bookings_cancellation_requested" ON "bookings" USING btree ("event_id","serial_number") WHERE "bookings"."cancellation_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "bookings_refund_due" ON "bookings" USING btree ("event_id","serial_number") WHERE "bookings"."refund_due_cents" > 0;--> statement-breakpoint
CREATE INDEX "bookings_checked_in" ON "bookings" USING btree ("event_id","serial_number") WHERE "bookings"."checked_in_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "booking_transfers_one_open_per_booking" ON "booking_transfers" USING btree ("booking_id") WHERE "booking_transfers"."state" in ('offered', 'accepted');--> statement-breakpoint
CREATE INDEX "booking_transfers_serial_number_index" ON "booking_transfers" USING btree ("serial_number");--> statement-breakpoint
CREATE INDEX "booking_transfers_from_user_id_index" ON "booking_transfers" USING btree ("from_user_id");--> statement-breakpoint
CREATE INDEX "booking_transfers_to_user_id_index" ON "booking_transfers" USING btree ("to_user_id");--> statement-breakpoint
CREATE INDEX "bus_routes_event_id_index" ON "bus_routes" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "bus_stops_event_id_time_index" ON "bus_stops" USING btree ("event_id","time");--> statement-breakpoint
CREATE INDEX "bus_stops_route_id_index" ON "bus_stops" USING btree ("route_id");--> statement-breakpoint
CREATE INDEX "admin_chats_event_id_inbox_rank_index" ON "admin_chats" USING btree ("event_id","inbox_rank");--> statement-breakpoint
CREATE INDEX "admin_chats_attendee_id_index" ON "admin_chats" USING btree ("attendee_id");--> statement-breakpoint
CREATE INDEX "chat_mutes_event_id_serial_number_index" ON "chat_mutes" USING btree ("event_id","serial_number");--> statement-breakpoint
CREATE INDEX "message_reports_event_id_serial_number_index" ON "message_reports" USING btree ("event_id","serial_number");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_channel_sequence_index" ON "messages" USING btree ("channel","sequence");--> statement-breakpoint
CREATE INDEX "messages_channel_revision_index" ON "messages" USING btree ("channel","revision");--> statement-breakpoint
CREATE INDEX "messages_sender_id_sent_at_index" ON "messages" USING btree ("sender_id","sent_at");--> statement-breakpoint
CREATE INDEX "messages_photo_url_index" ON "messages" USING btree ("photo_url") WHERE "messages"."photo_url" is not null;--> statement-breakpoint
CREATE INDEX "read_cursors_channel_sequence_index" ON "read_cursors" USING btree ("channel","sequence");--> statement-breakpoint
CREATE INDEX "scans_booking_id_index" ON "scans" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "scans_event_id_updated_at_index" ON "scans" USING btree ("event_id","updated_at");--> statement-breakpoint
CREATE INDEX "scans_conflicts" ON "scans" USING btree ("event_id","serial_number") WHERE "scans"."is_conflict";--> statement-breakpoint
CREATE INDEX "event_duties_user_id_index" ON "event_duties" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "extras_event_id_index" ON "extras" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "room_options_event_id_index" ON "room_options" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "location_shares_user_id_index" ON "location_shares" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_serial_number_index" ON "notifications" USING btree ("user_id","serial_number");--> statement-breakpoint
CREATE INDEX "cash_handovers_event_id_collaborator_id_serial_number_index" ON "cash_handovers" USING btree ("event_id","collaborator_id","serial_number");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_pending_per_booking" ON "payments" USING btree ("booking_id") WHERE "payments"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "payments_booking_id_index" ON "payments" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "payments_payer_id_index" ON "payments" USING btree ("payer_id");--> statement-breakpoint
CREATE INDEX "payments_collected_by_index" ON "payments" USING btree ("collected_by");--> statement-breakpoint
CREATE INDEX "refunds_booking_id_index" ON "refunds" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "programme_sessions_event_id_start_index" ON "programme_sessions" USING btree ("event_id","start");--> statement-breakpoint
CREATE INDEX "room_assignments_event_id_room_number_index" ON "room_assignments" USING btree ("event_id","room_number");--> statement-breakpoint
CREATE INDEX "venue_points_event_id_index" ON "venue_points" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "waitlist_entries_room_option_id_serial_number_index" ON "waitlist_entries" USING btree ("room_option_id","serial_number");--> statement-breakpoint
CREATE INDEX "waitlist_entries_event_id_serial_number_index" ON "waitlist_entries" USING btree ("event_id","serial_number");