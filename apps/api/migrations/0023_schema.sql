CREATE TABLE "import_mappings" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"option_mapping" jsonb NOT NULL,
	"collaborator_mapping" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "import_mappings" ADD CONSTRAINT "import_mappings_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;