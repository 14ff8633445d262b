-- Release 1 left a deleted user's booking active. As a cancellation request, staff find it and release its bed.
UPDATE bookings SET cancellation_requested_at = users.deleted_at
FROM users, events
WHERE users.id = bookings.user_id AND users.deleted_at IS NOT NULL
  AND events.id = bookings.event_id AND events.end_date >= current_date
  AND bookings.status IN ('confirmed', 'paid')
  AND bookings.checked_in_at IS NULL AND bookings.cancellation_requested_at IS NULL;
