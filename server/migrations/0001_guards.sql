-- What Drizzle's table definitions cannot express.

INSERT INTO feeds (name) VALUES ('directory'), ('ledger');

CREATE UNIQUE INDEX operator_has_one_row ON operator ((true));

CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE INDEX tenants_search ON tenants USING gin (search_text gin_trgm_ops);

CREATE INDEX users_search ON users USING gin (search_text gin_trgm_ops);

CREATE INDEX leases_search ON leases USING gin (unit_code gin_trgm_ops);

CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A lease that was terminated before its start holds no days.
ALTER TABLE leases ADD CONSTRAINT leases_do_not_overlap EXCLUDE USING gist (
  center_id WITH =,
  unit_code WITH =,
  daterange(start_date, greatest(start_date, coalesce(terminated_on, end_date) + 1)) WITH &&
) WHERE (status <> 'draft');

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is not allowed on %', TG_OP, TG_TABLE_NAME;
END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log EXECUTE FUNCTION refuse_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON lease_documents EXECUTE FUNCTION refuse_change();

CREATE TRIGGER never_deleted BEFORE DELETE OR TRUNCATE ON signatures EXECUTE FUNCTION refuse_change();
CREATE TRIGGER never_deleted BEFORE DELETE OR TRUNCATE ON signing_rounds EXECUTE FUNCTION refuse_change();
CREATE TRIGGER never_deleted BEFORE DELETE OR TRUNCATE ON leases EXECUTE FUNCTION refuse_change();
CREATE TRIGGER never_deleted BEFORE DELETE OR TRUNCATE ON invoices EXECUTE FUNCTION refuse_change();
CREATE TRIGGER never_deleted BEFORE DELETE OR TRUNCATE ON payments EXECUTE FUNCTION refuse_change();
