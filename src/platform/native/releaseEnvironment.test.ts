import { RELEASE_SETTINGS } from '../../../test/native/releaseSettings';
import { releaseEnvironment } from './releaseEnvironment';

test('each setting reaches its place', () => {
  expect(releaseEnvironment(RELEASE_SETTINGS)).toEqual({
    siteUrl: 'https://site.example',
    cloudUrl: 'https://cloud.example',
    publisher: {
      name: 'The Publisher',
      contactEmail: 'help@publisher.example',
      termsUrl: 'https://publisher.example/terms',
      privacyUrl: 'https://publisher.example/privacy',
    },
  });
});

test('plain HTTP is refused, and every wrong setting is named', () => {
  expect(() =>
    releaseEnvironment({
      ...RELEASE_SETTINGS,
      SITE_URL: 'http://site.example',
      CONTACT_EMAIL: 'help',
    }),
  ).toThrow(
    'In .env, SITE_URL must be an https:// address, and CONTACT_EMAIL must be an e-mail address.',
  );
});
