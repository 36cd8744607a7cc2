import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MonthScreen } from '@/components/lazyScreens';
import { BadLink } from '@/components/shell/BadLink';
import { parseMonthParam } from '@/lib/calendar/routeParams';
import { attempt } from '@/lib/errors';

export default function MonthRoute(): ReactElement {
  const { month } = useLocalSearchParams();
  const { value, error } = attempt(() => parseMonthParam(month));
  return value ? <MonthScreen first={value} /> : <BadLink error={error} />;
}
