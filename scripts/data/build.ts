import { readFileSync } from 'node:fs';
import { writeIfChanged } from '../writeIfChanged';
import { dayActivitiesSource, daySpiritsSource } from './almanacTables';
import { lunarYearsSource, solarTermsSource } from './calendarTables';

const FOLDER = 'src/data/generated';
const HEADER =
  '// Written by scripts/data/build.ts (npm run data) from tyme4ts; see licence.ts.\n\n';

function licenceSource(): string {
  const paragraphs = readFileSync('node_modules/tyme4ts/LICENSE', 'utf8')
    .trim()
    .split(/\n\s*\n/);
  const text = paragraphs.map((lines) => lines.replace(/\s+/g, ' ')).join('\n\n');
  return `export const TYME4TS_LICENCE = \`${text}\`;\n`;
}

const SOURCES = {
  licence: licenceSource,
  lunarYears: lunarYearsSource,
  solarTerms: solarTermsSource,
  dayActivities: dayActivitiesSource,
  daySpirits: daySpiritsSource,
};

for (const [name, source] of Object.entries(SOURCES)) {
  writeIfChanged(`${FOLDER}/${name}.ts`, HEADER + source());
}
