import { readFileSync } from 'node:fs';
import { gatherNotices, NOTICES_FILE } from './notices';

test('the About screen credits what is installed; if not, run `npm run build:notices`', () => {
  expect(JSON.parse(readFileSync(NOTICES_FILE, 'utf8'))).toEqual(
    gatherNotices(),
  );
});
