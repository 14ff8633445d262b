ALTER TABLE "room_assignments" DROP CONSTRAINT "room_assignments_roommateBookingId_unique";--> statement-breakpoint
ALTER TABLE "room_assignments" DROP CONSTRAINT "room_assignments_roommate_booking_id_bookings_id_fk";
--> statement-breakpoint
ALTER TABLE "room_assignments" DROP COLUMN "roommate_booking_id";