import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { openDay } from '@/components/calendar/dayLink';
import { ScrollingSegmented } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { nearestSupported } from '@/lib/calendar';
import { datesMessages } from '@/locales/dates';

const SEGMENTS = ['dates', 'search', 'day', 'convert'] as const;

/** Each is a route of the tab. */
export type DatesView = Exclude<(typeof SEGMENTS)[number], 'day'>;

export function ViewSwitch({ view }: { view: DatesView }): ReactElement {
  const t = useMessages(datesMessages);
  const today = useToday();
  return (
    <ScrollingSegmented
      label={t('views.label')}
      options={SEGMENTS.map((value) => ({ value, label: t(`views.${value}`) }))}
      value={view}
      onChange={(next) =>
        next === 'day' ? openDay(nearestSupported(today)) : router.navigate(`/${next}`)
      }
    />
  );
}
