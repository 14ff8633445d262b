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