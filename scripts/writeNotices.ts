/** Gathers the credits and licences that the About screen prints into src/assets/notices.json. */

import { writeFileSync } from 'node:fs';
import { gatherNotices, NOTICES_FILE } from './notices';

writeFileSync(NOTICES_FILE, `${JSON.stringify(gatherNotices(), null, 1)}\n`);
