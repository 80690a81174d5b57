/** Accounts that exist only on the stand-in site. */

export const siteLogins = {
  /** Has ads in every state, some due for renewal. */
  seller: {
    email: 'seller@example.com',
    password: 'seller-password',
    displayName: 'Test Seller',
  },
  /** Has a few ads, one due for renewal. */
  second: {
    email: 'second@example.com',
    password: 'second-password',
    displayName: 'Second Seller',
  },
  /** Has no ads. */
  fresh: {
    email: 'fresh@example.com',
    password: 'fresh-password',
    displayName: 'New Seller',
  },
} as const;
