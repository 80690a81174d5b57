import { markAds, MOTORCYCLES } from '../support/browsing';
import { middleOf } from '../support/finger';
import {
  circle,
  crossOff,
  lot,
  marksOf,
  openNumberedAds,
} from '../support/pencil';
import { ovalIn } from '../support/strokes';
import { expect, test } from './fixtures';

const tag = { tag: '@pen' };

test.beforeEach(({ reader, site }) => openNumberedAds(reader, site));

test(
  'acceptance 3: a circle rings the ad and lists it in Favorites',
  tag,
  async ({ reader }) => {
    await circle(reader, lot(reader, 3));
    await expect(lot(reader, 3).getByTestId('ring')).toBeVisible();
    await expect(lot(reader, 3)).toHaveAccessibleName(/Favorite$/);
    await reader.tab('Favorites').tap();
    await expect(reader.text(/^Lot \d+,/)).toHaveText([/^Lot 3,/]);
  },
);

test(
  'acceptance 4: an eleventh circle offers the unlock and changes nothing until it is bought',
  tag,
  async ({ reader, site }) => {
    await markAds(
      reader,
      site.controls.listings('sfbay').slice(20, 30),
      'favorite',
    );
    const favorites = async () =>
      (await marksOf(reader)).filter(mark => mark.startsWith('favorite'));
    await crossOff(reader, lot(reader, 2));
    await circle(reader, lot(reader, 2));

    const sheet = reader.page.getByRole('dialog', {
      name: 'Unlock Red Pencil',
    });
    await expect(sheet).toBeVisible();
    expect(await favorites()).toHaveLength(10);
    expect(await marksOf(reader)).toContainEqual(
      expect.stringMatching(/^crossed Lot 2,/),
    );

    await sheet.getByRole('button', { name: /^(Buy|Unlock)/ }).tap();
    await reader.button('Buy').tap();
    await expect(lot(reader, 2).getByTestId('ring')).toBeVisible();
    expect(await favorites()).toHaveLength(11);
  },
);

test(
  'acceptance 5: a Z strikes the ad through, and hiding crossed-off ads removes it',
  tag,
  async ({ reader }) => {
    await crossOff(reader, lot(reader, 2));
    await expect(lot(reader, 2).getByTestId('strike')).toBeVisible();
    await expect(reader.text('Lot 2,')).toHaveCSS(
      'text-decoration-line',
      'line-through',
    );
    await reader.page.getByRole('checkbox', { name: 'Hide crossed-off' }).tap();
    await expect(lot(reader, 2)).toHaveCount(0);
    await expect(lot(reader, 3)).toBeVisible();
  },
);

test(
  'a stray Z takes a favorite away, and Undo brings it back',
  tag,
  async ({ reader }) => {
    await circle(reader, lot(reader, 0));
    await crossOff(reader, lot(reader, 0));
    await expect(lot(reader, 0)).toHaveAccessibleName(/Crossed off$/);
    await reader.button('Undo').tap();
    await expect(lot(reader, 0)).toHaveAccessibleName(/Favorite$/);
  },
);

test(
  'repeating a stroke asks before it undoes the mark',
  tag,
  async ({ reader }) => {
    const question = reader.page.getByRole('dialog', {
      name: 'Undo this favorite?',
    });
    await circle(reader, lot(reader, 1));
    await circle(reader, lot(reader, 1));
    await question.getByRole('button', { name: 'Keep it' }).tap();
    await expect(question).toBeHidden();
    expect(await marksOf(reader)).toHaveLength(1);

    await circle(reader, lot(reader, 1));
    await reader.button('Undo mark').tap();
    await expect.poll(() => marksOf(reader)).toEqual([]);
  },
);

test(
  'a long press offers both marks, and a tap opens the ad',
  tag,
  async ({ reader }) => {
    for (const [choice, state] of [
      ['Favorite', /Favorite$/],
      ['Cross off', /Crossed off$/],
      ['Undo cross-off', /(now|ago)$/],
    ] as const) {
      await reader.finger.longPress(lot(reader, 1), reader.button(choice));
      await reader.button(choice).tap();
      await expect(reader.page.getByRole('dialog')).toHaveCount(0);
      await expect(lot(reader, 1)).toHaveAccessibleName(state);
    }
    await lot(reader, 1).tap();
    await expect(reader.page).toHaveURL(/\/ad\//);
  },
);

test(
  'ink follows a drawing finger, and a second finger calls the drawing off',
  tag,
  async ({ reader }) => {
    const { finger, page } = reader;
    const [start, ...ring] = ovalIn(await lot(reader, 2).boundingBox(), {
      steps: 20,
    });
    await finger.down(start);
    for (const point of ring) {
      await finger.move(point);
    }
    await expect(page.getByTestId('ink')).toBeVisible();
    await finger.down(start, await middleOf(lot(reader, 7)));
    await finger.up();
    await expect(page.getByTestId('ink')).toHaveCount(0);
    expect(await marksOf(reader)).toEqual([]);
  },
);

test(
  'the hint is shown until the first drawn mark',
  tag,
  async ({ reader }) => {
    const hint = reader.text('Circle an ad to keep it');
    await circle(reader, lot(reader, 0));
    await expect(lot(reader, 0).getByTestId('ring')).toBeVisible();
    await expect(hint).toBeVisible();
    await reader.launch(MOTORCYCLES);
    await expect(lot(reader, 0).getByTestId('ring')).toBeVisible();
    await expect(hint).toHaveCount(0);
  },
);
