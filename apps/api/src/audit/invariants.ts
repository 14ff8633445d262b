import { activeStatuses } from "@rueda/shared/rules/bookingBalance";
import { sql, type SQL } from "drizzle-orm";

const isActive = sql`bookings.status in ${activeStatuses}`;
const netPaidCents = sql`(bookings.paid_cents - bookings.refunded_cents - bookings.retained_cents)`;

/**
 * Each query returns one row per record: its id, its stored value and the value derived from the source
 * rows. They restate the rules in SQL, so that a fault in the application's own functions cannot hide.
 */
export const invariants = {
  "room_inventory.booked": sql`
    select room_option_id, booked,
      (select count(*) from bookings where room_option_id = room_inventory.room_option_id and ${isActive}) +
      (select count(held_until) from waitlist_entries where room_option_id = room_inventory.room_option_id)
    from room_inventory`,

  "waitlist entries per deleted user": sql`
    select id, (select count(*) from waitlist_entries where user_id = users.id), 0
    from users where deleted_at is not null`,

  "open transfers per deleted user": sql`
    select id, (
      select count(*) from booking_transfers
      where (from_user_id = users.id or to_user_id = users.id) and state in ('offered', 'accepted')
    ), 0
    from users where deleted_at is not null`,

  "extra_inventory.sold": sql`
    select extra_id, sold, coalesce(booked_qty, 0)
    from extra_inventory left join (
      select extra_id, sum(qty) as booked_qty
      from booking_extras join bookings on bookings.id = booking_id
      where ${isActive} group by extra_id
    ) as booked_extras using (extra_id)`,

  "extra_size_inventory.sold": sql`
    select concat(extra_id, ' ', size), coalesce(sold, 0), coalesce(booked_qty, 0)
    from extra_size_inventory full join (
      select extra_id, size, sum(qty) as booked_qty
      from booking_extras join bookings on bookings.id = booking_id join extra_inventory using (extra_id)
      where ${isActive} and has_size_stocks and size is not null group by extra_id, size
    ) as booked_sizes using (extra_id, size)`,

  "seat_inventory.booked": sql`
    select id, coalesce(booked, 0), (select count(*) from booking_bus_seats where route_id = bus_routes.id)
    from bus_routes left join seat_inventory on seat_inventory.route_id = id`,

  "booking_bus_seats.route_id": sql`
    select seats.id, concat(seats.route_id),
      case when ${isActive} then coalesce(bus_stops.route_id::text, 'the route of a stop') else '' end
    from booking_bus_seats as seats join bookings on bookings.id = booking_id
      left join bus_stops on bus_stops.id = stop_id`,

  "discount_code_inventory.used_count": sql`
    select code_id, used_count, coalesce(booking_count, 0)
    from discount_code_inventory left join (
      select discount_code_id as code_id, count(*) as booking_count from bookings where ${isActive} group by code_id
    ) as code_uses using (code_id)`,

  "events.has_questions": sql`
    select id, has_questions, exists (select from questions where event_id = events.id) from events`,

  "guests per room": sql`
    select room_id, count(*), greatest(least(count(*) filter (where ${isActive}), min(beds_per_room)), 2)
    from room_assignments join bookings on bookings.id = booking_id
      join room_options on room_options.id = room_option_id
    where room_id is not null group by room_id`,

  "bookings.is_attendee_registered": sql`
    select bookings.id, is_attendee_registered, is_registered from bookings join users on users.id = user_id`,

  "bookings.code_discount_cents": sql`
    select id, code_discount_cents, coalesce(
      round(room_price_cents * (discount_code ->> 'percent')::numeric / 100),
      least(coalesce((discount_code ->> 'amountCents')::integer, 0), room_price_cents)
    ) from bookings`,

  "bookings.expires_at": sql`
    select id, expires_at is not null, status = 'pending' and origin in ('self', 'companion') and ${netPaidCents} = 0
    from bookings`,

  "bookings.total_cents": sql`
    select id, total_cents, room_price_cents - code_discount_cents - discount_cents +
      (select coalesce(sum(price_cents * qty), 0) from booking_extras where booking_id = bookings.id) +
      (select coalesce(sum(price_cents), 0) from booking_bus_seats where booking_id = bookings.id)
    from bookings`,

  "bookings.paid_cents": sql`
    select id, paid_cents,
      (select coalesce(sum(amount_cents), 0) from payments where booking_id = bookings.id and state = 'succeeded')
    from bookings`,

  "bookings.refunded_cents": sql`
    select id, refunded_cents, (
      select coalesce(sum(amount_cents), 0) from refunds
      where booking_id = bookings.id and kind = 'refund' and voided_at is null
    ) from bookings`,

  "bookings.retained_cents": sql`
    select id, retained_cents, (
      select coalesce(sum(amount_cents), 0) from refunds
      where booking_id = bookings.id and kind = 'retained' and voided_at is null
    ) from bookings`,

  "bookings.pending_payment_id": sql`
    select bookings.id, concat(pending_payment_id, ' ', pending_payment_cents),
      concat(payments.id, ' ', coalesce(amount_cents, 0))
    from bookings left join payments
      on booking_id = bookings.id and state = 'pending' and checkout_url is not null`,

  "bookings.outstanding_cents": sql`
    select id, outstanding_cents, case when ${isActive} then greatest(total_cents - ${netPaidCents}, 0) else 0 end
    from bookings`,

  "bookings.refund_due_cents": sql`
    select id, refund_due_cents, greatest(${netPaidCents} - case when ${isActive} then total_cents else 0 end, 0)
    from bookings`,

  "bookings.status": sql`
    select id, status,
      case
        when ${netPaidCents} >= total_cents then 'paid'
        when ${netPaidCents} >= greatest(min_first_payment_cents, 1) then 'confirmed'
        when code_discount_cents + discount_cents >= room_price_cents then 'confirmed'
        else 'pending'
      end
    from bookings where ${isActive}`,

  "instalments.amount_cents": sql`
    select id, (select coalesce(sum(amount_cents), 0) from instalments where booking_id = bookings.id), total_cents
    from bookings`,

  "instalments.paid_cents": sql`
    select instalments.id, instalments.paid_cents,
      least(amount_cents, greatest(${netPaidCents} - coalesce(sum(amount_cents) over earlier_instalments, 0), 0))
    from instalments join bookings on bookings.id = booking_id
    window earlier_instalments as (
      partition by booking_id order by index rows between unbounded preceding and 1 preceding
    )`,

  "receipts per payment": sql`
    select id, (select count(*) from receipts where payment_id = payments.id),
      case when state in ('succeeded', 'voided') and method <> 'opening_balance' then 1 else 0 end
    from payments`,

  "bank_credits.amount_cents": sql`
    select bank_credits.id, bank_credits.amount_cents,
      greatest(bank_credits.amount_cents, sum(credit_assignments.amount_cents))
    from bank_credits
      join credit_assignments on credit_id = bank_credits.id
      join payments on payments.id = payment_id and state = 'succeeded'
    group by bank_credits.id`,

  "credit_assignments.amount_cents": sql`
    select payment_id, credit_assignments.amount_cents, payments.amount_cents
    from credit_assignments join payments on payments.id = payment_id where not is_already_recorded`,

  "outcomes per checkout": sql`
    select checkout_id, count(distinct replace(state, 'voided', 'succeeded')), 1
    from payments where checkout_id is not null group by checkout_id`,

  "receipts.number": sql`
    select payment_id, number, lag(number, 1, 0) over (order by number) + 1 from receipts`,

  "receipts.collector_id": sql`
    select payment_id, collector_id, collected_by from receipts join payments on payments.id = payment_id`,

  "receipt_counter.last_number": sql`
    select 'counter', coalesce((select last_number from receipt_counter), 0), coalesce(max(number), 0) from receipts`
} satisfies Record<string, SQL>;
