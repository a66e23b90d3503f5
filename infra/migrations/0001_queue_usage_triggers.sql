-- Keeps queue_usage equal to the totals of envelopes, whichever statement changes that table.
-- The trigger's argument is 1 for inserted rows and -1 for deleted rows.
CREATE FUNCTION update_queue_usage() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  sign integer := TG_ARGV[0];
BEGIN
  INSERT INTO queue_usage (to_device, from_account, envelope_count, size_bytes)
  SELECT to_device, from_account, sign * count(*), sign * sum(length(ciphertext))
  FROM changed_envelopes
  GROUP BY to_device, from_account
  -- Every statement locks its totals in this order, so concurrent statements cannot deadlock.
  ORDER BY to_device, from_account
  ON CONFLICT (to_device, from_account) DO UPDATE SET
    envelope_count = queue_usage.envelope_count + excluded.envelope_count,
    size_bytes = queue_usage.size_bytes + excluded.size_bytes;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER envelopes_inserted AFTER INSERT ON envelopes
REFERENCING NEW TABLE AS changed_envelopes
FOR EACH STATEMENT EXECUTE FUNCTION update_queue_usage('1');
--> statement-breakpoint
CREATE TRIGGER envelopes_deleted AFTER DELETE ON envelopes
REFERENCING OLD TABLE AS changed_envelopes
FOR EACH STATEMENT EXECUTE FUNCTION update_queue_usage('-1');
