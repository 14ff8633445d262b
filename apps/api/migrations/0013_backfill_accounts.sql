-- Adds the spellings of `listSpellings` (obrien, mueller) to the names that are already stored.
WITH lower_case_names AS (
  SELECT id, lower(translate(normalize(name, NFC), 'ÄÖÜØÅÆŒŁĐÐÞ', 'äöüøåæœłđðþ')) AS name
  FROM users WHERE name !~ '^[A-Za-z0-9 ]*$'
), letter_variants AS (
  SELECT id, unnest(ARRAY[
    name,
    replace(replace(replace(replace(replace(name, 'ä', 'ae'), 'ö', 'oe'), 'ü', 'ue'), 'ø', 'oe'), 'å', 'aa')
  ]) AS name
  FROM lower_case_names
), unaccented_variants AS (
  SELECT id, lower(regexp_replace(
    normalize(
      translate(replace(replace(replace(replace(name, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th'), 'øłđðı', 'olddi'),
      NFD
    ),
    '(?<=[A-Za-z])[\u0300-\u036f]+', '', 'g'
  )) AS name
  FROM letter_variants
), spellings AS (
  SELECT id, unnest(ARRAY[
    regexp_replace(name, '[''`´‘’ʼ·]', ' ', 'g'),
    regexp_replace(name, '[''`´‘’ʼ·]', '', 'g'),
    regexp_replace(name, '[-''`´‘’ʼ·\u2010-\u2013]', '', 'g')
  ]) AS name
  FROM unaccented_variants
), index_words AS (
  SELECT id, array_agg(DISTINCT word) AS words
  FROM spellings, regexp_split_to_table(normalize(name, NFC), '[^[:alnum:]]+') AS word
  WHERE word <> '' GROUP BY id
)
UPDATE users SET search_vector = search_vector || array_to_tsvector(words)
FROM index_words WHERE index_words.id = users.id;
--> statement-breakpoint
-- The blocker has already seen these names in the list of blocked people.
UPDATE blocks SET known_name = users.name FROM users WHERE users.id = blocks.blocked_id;
--> statement-breakpoint
-- Rows that a request stored while its user was being deleted.
UPDATE booking_transfers SET state = 'withdrawn'
WHERE state IN ('offered', 'accepted')
  AND EXISTS (SELECT FROM users WHERE id IN (from_user_id, to_user_id) AND deleted_at IS NOT NULL);
--> statement-breakpoint
WITH deleted_entries AS (
  DELETE FROM waitlist_entries USING users
  WHERE users.id = user_id AND deleted_at IS NOT NULL
  RETURNING room_option_id, held_until
)
UPDATE room_inventory SET booked = booked - hold_count
FROM (SELECT room_option_id, count(held_until) AS hold_count FROM deleted_entries GROUP BY room_option_id) AS holds
WHERE holds.room_option_id = room_inventory.room_option_id;
