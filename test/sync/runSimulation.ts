/** Usage: npm run simulate:sync -- [runs] [first seed] */

import { range } from 'es-toolkit';
import { failuresAmong } from './simulation/simulate';

const [runs = 10_000, first = 0] = process.argv.slice(2).map(Number);

failuresAmong(range(first, first + runs)).then(failures => {
  for (const [seed, reason] of [...failures].slice(0, 5)) {
    console.log(`Seed ${seed}: ${reason}`);
  }
  console.log(`${failures.size} of ${runs} runs lost data or diverged`);
  process.exitCode = Number(failures.size > 0);
});
