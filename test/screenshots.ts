/** Draws the README's picture from the running app. */

import sharp from 'sharp';
import { untilStill } from './support/audit';
import { circle, crossOff } from './support/pencil';
import { VIEWPORTS } from './support/reader';
import { onStage } from './support/stage';

const GAP = 16;
const { width, height } = VIEWPORTS.phone;

onStage(async ({ newReader }) => {
  const reader = await newReader();
  const shots = [];
  const shoot = async () => {
    await untilStill(reader);
    shots.push({
      input: await reader.page.screenshot(),
      left: GAP + shots.length * (width + GAP),
      top: GAP,
    });
  };

  await reader.launch();
  await shoot();
  await reader.button(/^Motorcycles,/).tap();
  await untilStill(reader);
  await circle(reader, reader.ads().nth(3));
  await crossOff(reader, reader.ads().nth(4));
  await reader.button('Dismiss').tap();
  await shoot();
  await reader.ads('Favorite').tap();
  await shoot();
  await reader.page.emulateMedia({ colorScheme: 'dark' });
  await reader.button(/Open map$/).tap();
  await reader.page.waitForTimeout(2000);
  await shoot();

  const create = {
    width: GAP + shots.length * (width + GAP),
    height: height + 2 * GAP,
    channels: 3,
    background: '#6B665C',
  };
  await sharp({ create })
    .composite(shots)
    .png({ palette: true })
    .toFile('docs/screens.png');
});
