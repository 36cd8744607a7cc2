import { readFileSync } from 'node:fs';
import { writeIfChanged } from '../writeIfChanged';
import { collectLicenses, type Lockfile } from './collect';

const lockfile = JSON.parse(readFileSync('package-lock.json', 'utf8')) as Lockfile;

writeIfChanged('assets/generated/licenses.json', JSON.stringify(collectLicenses(lockfile, '.')));
