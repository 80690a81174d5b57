import { releaseEnvironment } from './releaseEnvironment';

const addresses = {
  SITE_URL: ' https://site.example/api ',
  CLOUD_URL: 'https://cloud.example',
};

test('a setting left blank counts as absent', () => {
  expect(releaseEnvironment({ ...addresses, PUBLISHER_NAME: 'The Press', TERMS_URL: '' })).toEqual({
    siteUrl: 'https://site.example/api',
    cloudUrl: 'https://cloud.example',
    publisher: { name: 'The Press' },
  });
});

test('every wrong setting is named', () => {
  expect(() => releaseEnvironment({ SITE_URL: 'http://site.example', CONTACT_EMAIL: 'help' })).toThrow(
    'SITE_URL must be an https:// address. CLOUD_URL is not set. CONTACT_EMAIL must be an e-mail address.',
  );
});
