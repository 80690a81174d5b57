/** The connection pool. */

import { ConnectionError, DatabaseError, Sequelize } from 'sequelize';

export const connect = (url: string, poolSize: number): Sequelize =>
  new Sequelize(url, {
    logging: false,
    define: { underscored: true, timestamps: false },
    // Both waits end before a device's 10 s timeout, so it hears 503 and backs off.
    pool: { max: poolSize, acquire: 8000 },
    dialectOptions: {
      application_name: 'red-pencil',
      connectionTimeoutMillis: 5000,
      keepAlive: true,
    },
  });

/** SQLSTATE classes: connection lost, transaction rolled back, out of resources, shutting down. */
const PASSING_STATE = /^(08|40|53|57)/;

/** Whether the same request may well succeed later. */
export const isOutage = (error: Error): boolean => {
  if (!(error instanceof DatabaseError)) {
    return error instanceof ConnectionError;
  }
  const { severity, code } = error.parent as {
    severity?: string;
    code?: string;
  };
  // Only PostgreSQL's own errors have a severity; the rest come from the socket.
  return !severity || PASSING_STATE.test(code ?? '');
};
