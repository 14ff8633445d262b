CREATE TABLE "resource_changes" (
	"transaction_id" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"audience" text NOT NULL,
	"tag" text NOT NULL,
	"logged_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE INDEX "resource_changes_audience_transaction_id_index" ON "resource_changes" USING btree ("audience","transaction_id");--> statement-breakpoint
CREATE INDEX "resource_changes_transaction_id_index" ON "resource_changes" USING btree ("transaction_id");