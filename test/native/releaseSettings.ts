/** A publisher's .env, filled in. */

export const RELEASE_SETTINGS = {
  SITE_URL: 'https://site.example',
  CLOUD_URL: 'https://cloud.example',
  PUBLISHER_NAME: 'The Publisher',
  CONTACT_EMAIL: 'help@publisher.example',
  TERMS_URL: 'https://publisher.example/terms',
  PRIVACY_URL: 'https://publisher.example/privacy',
};
