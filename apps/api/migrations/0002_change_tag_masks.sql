-- The new triggers invalidate every cursor, so no client can read these rows.
TRUNCATE "resource_changes";--> statement-breakpoint
ALTER TABLE "resource_changes" ADD COLUMN "tag_mask" bigint NOT NULL;--> statement-breakpoint
ALTER TABLE "resource_changes" DROP COLUMN "tag";