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