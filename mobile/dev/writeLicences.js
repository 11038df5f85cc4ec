import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { collectLicences } from './licences';

writeFileSync(
    join(__dirname, '../src/content/licences.json'),
    `${JSON.stringify(collectLicences(), null, 4)}\n`,
);
