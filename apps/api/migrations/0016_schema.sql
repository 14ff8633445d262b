CREATE TABLE "send_histories" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"send_times" timestamp with time zone[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "send_histories" ADD CONSTRAINT "send_histories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;