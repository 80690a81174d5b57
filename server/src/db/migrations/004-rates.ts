/** rate-limiter-flexible's table. Unlogged, since a crash may as well reset the counts. */

export const createRateTable = `
  CREATE UNLOGGED TABLE rates (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );
`;
