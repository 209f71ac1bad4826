import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTables } from './createTables';

const outputDirectory = path.join(__dirname, '../../assets/almanac');

for (const [fileName, records] of Object.entries(createTables())) {
  // One record a line keeps diffs readable.
  const lines = records.map((record) => `  ${JSON.stringify(record)}`);
  writeFileSync(path.join(outputDirectory, fileName), `[\n${lines.join(',\n')}\n]\n`);
  console.log(`${fileName}: ${records.length} records`);
}
