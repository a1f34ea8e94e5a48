-- Replaces the revision without waiting: a row that another open transaction is replacing is skipped.
CREATE FUNCTION renew_reference_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM reference_revisions
  WHERE id IN (SELECT id FROM reference_revisions FOR UPDATE SKIP LOCKED);
  INSERT INTO reference_revisions DEFAULT VALUES;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER renew_reference_revision
AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON reference_values
EXECUTE FUNCTION renew_reference_revision();
--> statement-breakpoint
CREATE TRIGGER renew_reference_revision
AFTER INSERT OR DELETE OR TRUNCATE ON fipe_tables
EXECUTE FUNCTION renew_reference_revision();
