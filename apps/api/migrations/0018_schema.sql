DROP INDEX "users_one_account_per_email";--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "terms_accepted_at" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_registered" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "contact_email" text;--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_account_per_email" ON "users" USING btree ("email") WHERE "users"."deleted_at" is null and "users"."is_registered";--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_unregistered_has_no_access" CHECK ("users"."is_registered" or ("users"."email" = '' and "users"."password_hash" = '' and "users"."role" = 'attendee' and not "users"."listed"));