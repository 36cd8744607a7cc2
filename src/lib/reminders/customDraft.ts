import * as z from 'zod/mini';
import { lengthOf, tidyLine } from '../board/text';
import { parseTypedDate, toLunar, withArabicNumerals, type IsoDate } from '../calendar';
import { attempt } from '../errors';
import { normaliseTyped } from '../text';
import { CUSTOM_KINDS, customDateKey, customDateSchema, type CustomDate } from './settings';

export const LONGEST_CUSTOM_LABEL = 30;

export type LabelFault = 'emptyLabel' | 'longLabel' | 'duplicate';

/** Reads 3, ３, 三月, 閏九月, 臘月, 初八 or 廿三. Anything else is NaN. */
function lunarNumber(typed: string, unit: 'month' | 'day'): number {
  const text = normaliseTyped(typed);
  const bare =
    unit === 'month'
      ? text
          .replace(/^[閏闰]|月$/g, '')
          .replace(/^[正元]$/, '1')
          .replace(/^冬$/, '11')
          .replace(/^[臘腊]$/, '12')
      : text.replace(/^初|[日號号]$/g, '');
  const digits = withArabicNumerals(bare.trim());
  return /^\d\d?$/.test(digits) ? Number(digits) : NaN;
}

function typedNumber(unit: 'month' | 'day', range: z.ZodMiniType): z.ZodMiniType<number, string> {
  return z.pipe(
    z.string().check(z.refine((typed) => range.safeParse(lunarNumber(typed, unit)).success)),
    z.transform((typed) => lunarNumber(typed, unit)),
  );
}

const typedSolarDate = z.pipe(
  z.string(),
  z.transform((typed, context) => {
    const { value, error } = attempt(() => parseTypedDate(typed));
    if (error) context.issues.push({ code: 'custom', message: error, input: typed });
    return value ?? z.NEVER;
  }),
);

// The other calendar's fields keep what was typed, and are not checked.
const asTyped = { month: z.string(), day: z.string(), solar: z.string() };
const dateFields = z.discriminatedUnion('calendar', [
  z.object({
    ...asTyped,
    calendar: z.literal('lunar'),
    month: typedNumber('month', customDateSchema.shape.lunarMonth),
    day: typedNumber('day', customDateSchema.shape.lunarDay),
  }),
  z.object({ ...asTyped, calendar: z.literal('solar'), solar: typedSolarDate }),
]);

/** The lunar month and day that the form's date fields stand for, in either calendar. */
export const draftDateSchema = z.pipe(
  dateFields,
  z.transform((fields) =>
    fields.calendar === 'solar'
      ? toLunar(fields.solar)
      : { month: fields.month, day: fields.day, isLeap: false },
  ),
);

export function labelLength(typed: string): number {
  return lengthOf(tidyLine(typed));
}

const draftSchema = z.object({
  kind: z.enum(CUSTOM_KINDS),
  label: z.string().check(
    z.overwrite(tidyLine),
    z.refine((label) => label !== '', 'emptyLabel'),
    z.refine((label) => labelLength(label) <= LONGEST_CUSTOM_LABEL, 'longLabel'),
  ),
  date: draftDateSchema,
});

export type CustomDraft = z.input<typeof draftSchema>;

/** Turns what was typed into a custom date that is not one of the `others`. */
export function customDraftSchema(others: CustomDate[]): z.ZodMiniType<CustomDate, CustomDraft> {
  const taken = new Set(others.map(customDateKey));
  return z.pipe(
    draftSchema,
    z.transform(({ kind, label, date }, context) => {
      const custom = { lunarMonth: date.month, lunarDay: date.day, label, kind };
      if (taken.has(customDateKey(custom))) {
        context.issues.push({
          code: 'custom',
          message: 'duplicate',
          path: ['label'],
          input: label,
        });
      }
      return custom;
    }),
  );
}

export function draftOfCustom(date?: CustomDate): CustomDraft {
  return {
    kind: date ? (date.kind ?? 'other') : 'birthday',
    label: date?.label ?? '',
    date: {
      calendar: 'lunar',
      month: `${date?.lunarMonth ?? ''}`,
      day: `${date?.lunarDay ?? ''}`,
      solar: '',
    },
  };
}

export function birthdayOf({
  label,
  birthSolar,
}: {
  label: string;
  birthSolar: IsoDate;
}): CustomDate {
  const { month, day } = toLunar(birthSolar);
  return { lunarMonth: month, lunarDay: day, label, kind: 'birthday' };
}
