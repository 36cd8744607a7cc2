import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

interface LockfileEntry {
  license?: string;
  dev?: boolean;
  devOptional?: boolean;
  optional?: boolean;
  link?: boolean;
}

export interface Lockfile {
  /** Keyed by the package's directory, relative to the project root. */
  packages: Record<string, LockfileEntry>;
}

interface LicenseIndex {
  packages: { name: string; license: string; textIndex: number }[];
  /** Deduplicated, since packages from one publisher share a text. */
  texts: string[];
}

/** Development dependencies whose fonts or tables are copied into the app. */
const BUNDLED_DEV_PACKAGE = /^(@expo-google-fonts\/.*|tyme4ts|opencc-js)$/;
const LICENSE_FILE_NAME = /^(licen[cs]e|notice)/i;

function getPackageName(directory: string): string {
  return directory.replace(/^.*node_modules\//, '');
}

function isRuntimePackage(directory: string, entry: LockfileEntry): boolean {
  const isWorkspace = entry.link || !directory.includes('node_modules/');
  if (isWorkspace) return false;
  if (BUNDLED_DEV_PACKAGE.test(getPackageName(directory))) return true;
  return !(entry.dev || entry.devOptional || entry.optional);
}

function readLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((file) => file.isFile() && LICENSE_FILE_NAME.test(file.name))
    .map((file) => readFileSync(join(directory, file.name), 'utf8').trim())
    .join('\n\n');
}

/** Lists each runtime package once, sorted by name, with the license files that it ships. */
export function collectLicenses(lockfile: Lockfile, rootDirectory: string): LicenseIndex {
  const licensesByName = new Map<string, { license: string; text: string }>();
  for (const [directory, entry] of Object.entries(lockfile.packages)) {
    if (!isRuntimePackage(directory, entry)) continue;
    const text = readLicenseText(join(rootDirectory, directory));
    licensesByName.set(getPackageName(directory), { license: entry.license ?? '', text });
  }
  const texts = [...new Set([...licensesByName.values()].map(({ text }) => text))];
  const packages = [...licensesByName]
    .map(([name, { license, text }]) => ({ name, license, textIndex: texts.indexOf(text) }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  return { packages, texts };
}
