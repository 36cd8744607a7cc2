import { useEffect, useState } from 'react';
import type { IsoDate } from '@/lib/calendar';
import { onLinkOpened } from '@/services/links';
import { useToday } from './useNow';

interface ShownDate {
  date: IsoDate;
  today: IsoDate;
  show: (date: IsoDate) => void;
}

/** The date on Today. It follows the clock, unless another has been chosen. */
export function useShownDate(): ShownDate {
  const today = useToday();
  const [chosen, setChosen] = useState<IsoDate>();
  if (chosen === today) setChosen(undefined);
  useEffect(() => onLinkOpened(() => setChosen(undefined)), []);
  return { date: chosen ?? today, today, show: setChosen };
}
