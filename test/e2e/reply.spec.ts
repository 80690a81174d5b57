import { siteLogins } from '../../dev/testLogins';
import { stockOnly } from '../support/browsing';
import { signInToSite } from '../support/selling';
import { expect, test } from './fixtures';

const MESSAGE = 'Is it still for sale?';

const beginReply = async (reader, site, relay = true) => {
  const [listing] = stockOnly(site, [{ title: 'Honda Rebel' }]);
  site.controls.setRelay(listing.id, relay);
  await reader.launch(`/ad/${listing.id}`);
  await reader.button('Reply').tap();
  return listing;
};
const writeLetter = async reader => {
  await reader.field('Message').fill(MESSAGE);
  await reader.field('Your e-mail address').fill(' Me@Example.com ');
};

test.describe('replying', { tag: '@reading' }, () => {
  test('a reply is prefilled from the default account, or from the one chosen', async ({
    reader,
    site,
  }) => {
    const { fresh, second } = siteLogins;
    await reader.launch('/accounts');
    await signInToSite(reader, fresh, second);
    await beginReply(reader, site);
    await expect(reader.field('Your e-mail address')).toHaveValue(fresh.email);

    await reader.page.getByRole('radio', { name: second.email }).tap();
    await reader.field('Message').fill(MESSAGE);
    await reader.button('Send reply').tap();
    await expect(reader.text('Reply sent')).toBeVisible();
    expect(site.controls.replies).toMatchObject([
      { fromEmail: second.email, fromName: second.displayName },
    ]);
  });

  test('a double tap relays one reply', async ({ reader, site }) => {
    const { id } = await beginReply(reader, site);
    await reader.button('Send reply').tap();
    await expect(reader.text('Write a message')).toBeVisible();

    await writeLetter(reader);
    site.controls.setDelay(300);
    await reader.button('Send reply').dblclick();

    await expect(reader.text('Reply sent')).toBeVisible();
    expect(site.controls.replies).toMatchObject([
      { listingId: id, fromEmail: 'me@example.com', message: MESSAGE },
    ]);
  });

  test('unsent text survives a lost answer, a closed sheet and a restart, and arrives once', async ({
    reader,
    site,
  }) => {
    const { id } = await beginReply(reader, site);
    await writeLetter(reader);
    site.controls.loseNextAnswer({ method: 'POST', path: '/replies' });
    await reader.button('Send reply').tap();
    await expect(reader.text('Your message is kept.')).toBeVisible();
    await reader.page.touchscreen.tap(200, 8);
    await expect(reader.page.getByRole('dialog')).toBeHidden();

    await reader.launch(`/ad/${id}`);
    await reader.button('Reply').tap();
    await expect(reader.field('Message')).toHaveValue(MESSAGE);
    await reader.button('Send reply').tap();

    await expect(reader.text('Reply sent')).toBeVisible();
    expect(site.controls.replies).toHaveLength(1);
  });

  test('with no relay, the reader is told about their address before the mail app opens', async ({
    reader,
    site,
  }) => {
    await beginReply(reader, site, false);
    await expect(
      reader.text('your mail will show your own address'),
    ).toBeVisible();
    await reader.field('Message').fill(MESSAGE);
    await reader.button('Open mail app').tap();

    await expect(
      reader.page.getByRole('dialog', { name: 'Mail app' }),
    ).toContainText(`Subject: Honda Rebel ${MESSAGE}`);
    expect(site.controls.replies).toEqual([]);
  });

  test('a reply cannot be sent or begun offline', async ({ reader, site }) => {
    await beginReply(reader, site);
    await reader.goOffline();
    await expect(reader.button('Send reply')).toBeDisabled();
    await reader.button('Close').tap();
    await expect(reader.button('Reply')).toBeDisabled();
  });
});

test(
  'a sent reply stamps the ad, and its wording can be used again',
  { tag: '@hunting' },
  async ({ reader, site }) => {
    await beginReply(reader, site);
    await writeLetter(reader);
    await reader.button('Keep as usual reply').tap();
    await reader.button('Send reply').tap();
    await expect(reader.text(/^Replied \w{3} \d+$/)).toBeVisible();

    await beginReply(reader, site);
    await reader.button('Insert usual reply').tap();
    await expect(reader.field('Message')).toHaveValue(MESSAGE);
    await expect(reader.field('Your e-mail address')).toHaveValue(
      'me@example.com',
    );
  },
);
