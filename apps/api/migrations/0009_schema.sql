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