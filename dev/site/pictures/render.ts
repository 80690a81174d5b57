/** Draws a subject on its backdrop, as a JPEG. */

import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import sharp from 'sharp';
import { z } from 'zod';
import { Refusal } from '../refusal';
import { createDice } from '../stock/dice';
import { BACKDROP_COUNT, SHOT_COUNT, UNPAINTED } from './address';
import { drawBackdrop, HEIGHT, settings, WIDTH } from './backdrops';
import { isPaint, repaint } from './paints';

export const pictureSchema = z.object({
  subject: z.string(),
  color: z.string().refine(color => color === UNPAINTED || isPaint(color)),
  backdrop: z.coerce.number().int().min(0).lt(BACKDROP_COUNT),
  shot: z.coerce.number().int().min(0).lt(SHOT_COUNT),
});
export type Picture = z.infer<typeof pictureSchema>;

const FLOOR = 630;
const CLOSE_UP = { left: 130, top: 230, width: 560, height: 420 };

const subjects = new Map(
  settings.flatMap(setting => {
    const folder = join(__dirname, '..', 'data', 'subjects', setting);
    return readdirSync(folder).map(
      file =>
        [parse(file).name, { setting, path: join(folder, file) }] as const,
    );
  }),
);

/** Odd shots show the other side, and those after the second are close-ups. */
export const renderPicture = async ({
  subject,
  color,
  backdrop,
  shot,
}: Picture): Promise<Buffer> => {
  const source = subjects.get(subject);
  if (!source) {
    throw new Refusal('not_found', `There is no picture of "${subject}".`);
  }
  const isOtherSide = shot % 2 === 1;
  const dice = createDice(`${subject} ${backdrop}`);
  const { data: figure, info } = await sharp(source.path)
    .resize(dice.between(580, 680), dice.between(430, 490), { fit: 'inside' })
    .modulate(repaint(subject, color))
    .png({ compressionLevel: 0 })
    .toBuffer({ resolveWithObject: true });
  const foot = {
    x: WIDTH / 2 + dice.between(-60, 60),
    y: FLOOR,
    width: info.width,
  };
  const scene = await sharp(
    Buffer.from(drawBackdrop(source.setting, dice, foot)),
  )
    .composite([
      {
        input: figure,
        left: Math.round(foot.x - info.width / 2),
        top: FLOOR - info.height,
      },
    ])
    .raw()
    .toBuffer();
  // sharp composites last, so framing the finished scene takes a second pass.
  const photo = sharp(scene, {
    raw: { width: WIDTH, height: HEIGHT, channels: 4 },
  });
  return (shot < 2 ? photo : photo.extract(CLOSE_UP).resize(WIDTH, HEIGHT))
    .flop(isOtherSide)
    .jpeg()
    .toBuffer();
};
