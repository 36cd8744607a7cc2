import * as z from 'zod/mini';

/** How one subject is kept: `{ version, value }` as JSON. */
export interface RecordFormat<Value extends object> {
  version: number;
  schema: z.ZodMiniType<Value>;
  initial: Value;
  /** `migrations[n]` turns a version n value into a version n + 1 value. */
  migrations?: Record<number, (older: unknown) => unknown>;
}

export interface Decoded<Value> {
  value: Value;
  /** False when any part could not be read, and was left out or replaced by its default. */
  whole: boolean;
}

export const envelopeSchema = z.object({ version: z.int(), value: z.unknown() });

export type Envelope = z.infer<typeof envelopeSchema>;

function isCollection(value: unknown): value is Record<PropertyKey, unknown> {
  return typeof value === 'object' && value !== null;
}

function faultPaths(schema: z.ZodMiniType, value: unknown): PropertyKey[][] {
  return schema.safeParse(value).error?.issues.map((issue) => issue.path) ?? [];
}

/** Drops the faulty entries of each field, then resets the fields that are still faulty. */
function salvage<Value extends object>(format: RecordFormat<Value>, stored: unknown): Value {
  const { schema, initial } = format;
  if (!isCollection(stored)) return initial;
  const kept = { ...stored };
  const faults = faultPaths(schema, stored);
  for (const [field, entries] of Object.entries(stored)) {
    const isSound = (key: PropertyKey): boolean =>
      !faults.some((path) => path[0] === field && path[1] === key);
    if (Array.isArray(entries)) kept[field] = entries.filter((_, index) => isSound(index));
    else if (isCollection(entries)) {
      kept[field] = Object.fromEntries(Object.entries(entries).filter(([key]) => isSound(key)));
    }
  }
  for (const [field] of faultPaths(schema, kept)) kept[field] = initial[field as keyof Value];
  return schema.safeParse(kept).data ?? initial;
}

/** Migrates `envelope.value` to `format.version`, unvalidated. Throws if a migration is missing. */
export function migrateValue(format: RecordFormat<object>, envelope: Envelope): unknown {
  let { version, value } = envelope;
  while (version !== format.version) {
    const migrate = format.migrations?.[version];
    if (!migrate) throw new Error(`No migration from version ${version}`);
    value = migrate(value);
    version += 1;
  }
  return value;
}

export function decodeRecord<Value extends object>(
  format: RecordFormat<Value>,
  text: string,
): Decoded<Value> {
  try {
    const stored = migrateValue(format, envelopeSchema.parse(JSON.parse(text)));
    const { data } = format.schema.safeParse(stored);
    return data ? { value: data, whole: true } : { value: salvage(format, stored), whole: false };
  } catch {
    return { value: format.initial, whole: false };
  }
}

/** Throws if `value` does not match `format.schema`. */
export function createEnvelope<Value extends object>(
  format: RecordFormat<Value>,
  value: Value,
): Envelope {
  return { version: format.version, value: format.schema.parse(value) };
}

/** Throws for a value that could not be read back. */
export function encodeRecord<Value extends object>(
  format: RecordFormat<Value>,
  value: Value,
): string {
  return JSON.stringify(createEnvelope(format, value));
}
