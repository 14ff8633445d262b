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