/** Marks and saved searches. */

export const createRecordTable = `
  -- id and body are JSON text, which holds NUL and half an emoji where jsonb does not.
  CREATE TABLE records (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    -- The account's cursor when this row was written.
    sync_cursor bigint NOT NULL,
    edited_at bigint NOT NULL,
    sighting bigint,
    collection text COLLATE "C" NOT NULL,
    id text COLLATE "C" NOT NULL,
    body text NOT NULL,
    PRIMARY KEY (account_id, collection, id)
  ) WITH (toast_tuple_target = 8160);
  CREATE INDEX ON records (account_id, sync_cursor);
`;
