/** Where `npm run dev` listens, and where the native dev entry looks. */

export const DEV_PORTS = { app: 4300, site: 4301, cloud: 4302 } as const;
