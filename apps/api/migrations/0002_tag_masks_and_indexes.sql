-- The new triggers invalidate every cursor, so no client can read these rows.
TRUNCATE "resource_changes";--> statement-breakpoint
DROP INDEX "payments_collected_by_index";--> statement-breakpoint
ALTER TABLE "resource_changes" ADD COLUMN "tag_mask" bigint NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "collector_id" uuid;--> statement-breakpoint
CREATE INDEX "users_phone_suffixes" ON "users" USING gin (array_to_tsvector(array_remove(array[right("phone", 5), right("phone", 6), right("phone", 7), right("phone", 8), right("phone", 9), right("phone", 10), right("phone", 11), right("phone", 12), right("phone", 13), right("phone", 14), right("phone", 15)], ''))) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "payments_received_date_amount_cents_index" ON "payments" USING btree ("received_date","amount_cents") WHERE "payments"."received_date" is not null;--> statement-breakpoint
CREATE INDEX "receipts_collector_id_number_index" ON "receipts" USING btree ("collector_id","number") WHERE "receipts"."collector_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_collected_by_index" ON "payments" USING btree ("collected_by") WHERE "payments"."collected_by" is not null;--> statement-breakpoint
ALTER TABLE "resource_changes" DROP COLUMN "tag";--> statement-breakpoint
UPDATE receipts SET collector_id = collected_by FROM payments
WHERE payments.id = payment_id AND collected_by IS NOT NULL;
