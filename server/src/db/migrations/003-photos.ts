/** Photos, kept in the database so that every server process can serve them. */

export const createPhotoTable = `
  CREATE TABLE photos (
    id text COLLATE "C" PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    fetched_at timestamptz NOT NULL,
    bytes integer NOT NULL,
    jpeg bytea NOT NULL
  );
  -- A JPEG does not compress.
  ALTER TABLE photos ALTER jpeg SET STORAGE EXTERNAL;
  CREATE INDEX ON photos (account_id);
  CREATE INDEX ON photos (fetched_at);
`;
