/** Accounts, guests among them, and one session for each signed-in device. */

export const createAccountTables = `
  CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    created_at timestamptz NOT NULL,
    -- The last cursor issued, in milliseconds since 1970.
    sync_cursor bigint NOT NULL DEFAULT 0,
    record_bytes bigint NOT NULL DEFAULT 0,
    email text COLLATE "C" UNIQUE,
    password_hash text,
    recovery_hash text
  ) WITH (fillfactor = 80);

  CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    refreshed_at timestamptz NOT NULL,
    token_hash text COLLATE "C" NOT NULL UNIQUE,
    previous_hash text COLLATE "C" UNIQUE
  );
  CREATE INDEX ON sessions (account_id);
`;
