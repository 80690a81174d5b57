/** A seller's steps, for browser tests and benchmarks. */

import sharp from 'sharp';
import { siteLogins } from '../../dev/testLogins';
import type { Reader } from './reader';

type Login = { email: string; password: string };

/** Signs in without the form, for tests that are about something else. */
export const signInToSite = async (reader: Reader, ...logins: Login[]) => {
  for (const { email, password } of logins.length > 0
    ? logins
    : [siteLogins.fresh]) {
    await reader.page.evaluate(
      login => globalThis.redPencil.selling.accounts.signIn(login),
      { email, password },
    );
  }
};

/** Opens My Ads for someone who has signed in and accepted the terms. */
export const launchAsSeller = async (reader: Reader, ...logins: Login[]) => {
  await reader.launch('/my-ads');
  await signInToSite(reader, ...logins);
  await reader.page.evaluate(() =>
    globalThis.redPencil.settings.update({
      termsAcceptedAt: new Date().toISOString(),
    }),
  );
};

export const fillSiteLogin = async (
  reader: Reader,
  { email, password }: Partial<Login>,
) => {
  if (email) {
    await reader.field('E-mail').fill(email);
  }
  await reader.field('Password').fill(password);
  await reader.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign in' })
    .tap();
};

/** Begins an ad and stops on the filled-in Details step. */
export const writeAd = async (
  reader: Reader,
  {
    category = 'Furniture',
    title = 'Oak desk',
    price = '120',
    body = 'Solid oak, three drawers.',
  } = {},
) => {
  await reader.button('Post an ad').tap();
  await reader.button(category).tap();
  await reader.field('Title').fill(title);
  await reader.field('Price').fill(price);
  await reader.field('Description').fill(body);
};

export const goToStep = (reader: Reader, step: string) =>
  reader.button(new RegExp(`^${step}, step`)).tap();

export const sendProof = async (reader: Reader, label = 'Post this ad') => {
  await goToStep(reader, 'Proof');
  await reader.button(label).tap();
};

export const pickPhotos = async (
  reader: Reader,
  photos: Buffer[] | string[],
) => {
  const chooser = reader.page.waitForEvent('filechooser');
  await reader.button('Library').tap();
  await (
    await chooser
  ).setFiles(
    photos.map((photo, index) =>
      typeof photo === 'string'
        ? photo
        : { name: `${index}.jpg`, mimeType: 'image/jpeg', buffer: photo },
    ),
  );
};

/** Its width tells it from the others. */
export const plainPhoto = (width: number, height = 100) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

export const widthsAt = (urls: string[]) =>
  Promise.all(
    urls.map(async url => {
      const photo = await (await fetch(url)).arrayBuffer();
      return (await sharp(photo).metadata()).width;
    }),
  );
