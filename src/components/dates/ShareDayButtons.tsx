import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSharing } from '@/hooks/useSharing';
import { useWording } from '@/hooks/useWording';
import { dayRecord } from '@/lib/almanac';
import type { IsoDate } from '@/lib/calendar';
import { shareMessages } from '@/locales/share';
import { dayEvent, dayText } from './dayWords';
import { SharingNote } from './SharingNote';

function Buttons({ date }: { date: IsoDate }): ReactElement {
  const t = useMessages(shareMessages);
  const w = useWording();
  const { outcome, sendText, sendCalendar } = useSharing();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Chip
          className="grow"
          icon="share-outline"
          label={t('asText')}
          onPress={() => sendText(dayText(dayRecord(date), w))}
        />
        <Chip
          className="grow"
          icon="calendar-outline"
          label={t('toCalendar')}
          onPress={() => sendCalendar(`sinan-${date}`, [dayEvent(dayRecord(date), w)])}
        />
      </View>
      <SharingNote outcome={outcome} />
    </View>
  );
}

/** Keyed, so that "Copied" does not stay on the next day's page. */
export function ShareDayButtons({ date }: { date: IsoDate }): ReactElement {
  return <Buttons key={date} date={date} />;
}
