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