import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { ZodiacScreen } from '@/components/fortune/screens';
import { BadLink } from '@/components/shell/BadLink';
import { FIRST_YEAR, LAST_YEAR, SIGNS } from '@/lib/calendar';

const paramsSchema = z.object({
  year: z.optional(z.pipe(z.string().check(z.regex(/^\d+$/)), z.transform(Number))),
  sign: z.optional(z.enum(SIGNS)),
  profile: z.optional(z.string()),
});

export default function ZodiacRoute(): ReactElement {
  const { data } = paramsSchema.safeParse(useLocalSearchParams());
  if (!data) return <BadLink />;
  const { year, sign, profile } = data;
  if (year !== undefined && (year < FIRST_YEAR || year > LAST_YEAR))
    return <BadLink error="out-of-range" />;
  return <ZodiacScreen year={year} sign={sign} profileId={profile} />;
}
