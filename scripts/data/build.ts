import { readFileSync } from 'node:fs';
import { writeIfChanged } from '../writeIfChanged';
import { dayActivitiesSource, daySpiritsSource } from './almanacTables';
import { lunarYearsSource, solarTermsSource } from './calendarTables';

const OUTPUT_DIRECTORY = 'src/data/generated';
const HEADER = '// Written by scripts/data/build.ts (npm run data) from tyme4ts; see LICENSE.\n\n';

const SOURCES = {
  lunarYears: lunarYearsSource,
  solarTerms: solarTermsSource,
  dayActivities: dayActivitiesSource,
  daySpirits: daySpiritsSource,
};

for (const [name, source] of Object.entries(SOURCES)) {
  writeIfChanged(`${OUTPUT_DIRECTORY}/${name}.ts`, HEADER + source());
}
writeIfChanged(`${OUTPUT_DIRECTORY}/LICENSE`, readFileSync('node_modules/tyme4ts/LICENSE'));
