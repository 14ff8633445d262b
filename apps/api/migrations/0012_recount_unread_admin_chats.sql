UPDATE "admin_chats" SET "attendee_sequence" = coalesce((
	SELECT max("sequence") FROM "messages"
	WHERE "messages"."channel" = "admin_chats"."channel"
		AND "sender_id" = "admin_chats"."attendee_id"
		AND "deleted_at" IS NULL
), 0);
