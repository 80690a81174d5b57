/** Scores the stroke recognizer on a file of labelled strokes, or names each stroke. */

import { parseArgs } from 'node:util';
import { z } from 'zod';
import {
  recognizeStroke,
  type StrokeShape,
} from '../src/rules/strokes/recognizeStroke';
import { readJsonLines } from './readJsonLines';

const USAGE = 'Usage: npm run -s eval:strokes -- FILE [--each]';

const strokeLine = z.object({
  points: z.array(
    z
      .tuple([z.number(), z.number()], z.unknown())
      .transform(([x, y]) => ({ x, y })),
  ),
});
const labelledLine = strokeLine.extend({
  label: z.enum(['circle', 'z', 'scroll', 'other']),
});
type LabelledStroke = z.infer<typeof labelledLine>;

const score = (strokes: LabelledStroke[]): string[] => {
  const row = (
    name: string,
    label: LabelledStroke['label'],
    counted: StrokeShape[],
  ): string => {
    const drawn = strokes.filter(stroke => stroke.label === label);
    const hits = drawn.filter(({ points }) =>
      counted.includes(recognizeStroke(points)),
    );
    const share = (100 * hits.length) / Math.max(1, drawn.length);
    const count = `${hits.length}/${drawn.length}`;
    return `${name.padEnd(21)}${count.padEnd(11)}${share.toFixed(2)}%`;
  };
  return [
    row('circles found', 'circle', ['circle']),
    row('Zs found', 'z', ['z']),
    row('swipes marked', 'scroll', ['circle', 'z']),
    row('other shapes marked', 'other', ['circle', 'z']),
  ];
};

try {
  const { values, positionals } = parseArgs({
    options: { each: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [file] = positionals;
  if (!file || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const lines = values.each
    ? readJsonLines(file, strokeLine).map(line => recognizeStroke(line.points))
    : score(readJsonLines(file, labelledLine));
  lines.forEach(line => console.log(line));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
