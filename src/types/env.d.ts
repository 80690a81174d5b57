/** The settings in .env, which Babel writes into the bundle. */

declare module '@env' {
  export const SITE_URL: string | undefined;
  export const CLOUD_URL: string | undefined;
  export const PUBLISHER_NAME: string | undefined;
  export const CONTACT_EMAIL: string | undefined;
  export const TERMS_URL: string | undefined;
  export const PRIVACY_URL: string | undefined;
}
