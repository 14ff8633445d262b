insert into sales_notices (event_id) select id from events where publication_status <> 'draft' on conflict do nothing;
