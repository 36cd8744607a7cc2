import type { ReactElement } from 'react';
import { View } from 'react-native';
import { lunarDateOf } from '@/components/almanac/phrases';
import { openDay } from '@/components/calendar/dayLink';
import { Icon, Tap, Text } from '@/components/ui';
import { useFastDays } from '@/hooks/useFastDays';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { DayRecord } from '@/lib/almanac';
import { solarParts } from '@/lib/calendar';
import { todayMessages } from '@/locales/today';
import { useLanguage } from '@/providers/LanguageProvider';

function FastBadge(): ReactElement {
  const t = useMessages(todayMessages);
  const english = useLanguage() === 'en';
  return (
    <View className="ml-auto items-center rounded-tag border border-jade p-1.5">
      {english && <Icon name="leaf-outline" tone="jade" size={18} />}
      <Text variant={english ? 'label' : 'value'} bold tone="jade" className="text-center">
        {t('fastDay')}
      </Text>
    </View>
  );
}

function LunarLines({ record }: { record: DayRecord }): ReactElement {
  const t = useMessages(todayMessages);
  const w = useWording();
  const { narrow } = useLayout();
  const english = w.language === 'en';
  const pillars = [w.pillar(record.monthGZ, 'month'), w.pillar(record.dayGZ, 'day')];
  const sizes = english ? (['header', 'title'] as const) : (['display', 'hero'] as const);
  return (
    <>
      {english && (
        <Text variant="label" tone="soft">
          {t('lunarYear', { pillar: w.pillar(record.yearGZ) })}
        </Text>
      )}
      <Text variant={sizes[narrow || record.isLeapMonth ? 0 : 1]}>{lunarDateOf(record, w)}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {(english
          ? [`${record.monthGZ} ${pillars[0]}`, `${record.dayGZ} ${pillars[1]}`]
          : [w.pillar(record.yearGZ, 'year'), ...pillars]
        ).map((pillar) => (
          <Text key={pillar} variant={english ? 'label' : 'body'} tone="soft">
            {pillar}
          </Text>
        ))}
      </View>
    </>
  );
}

/** The solar, lunar and stem-branch dates. It opens the day's page. */
export function DateHeader({ record }: { record: DayRecord }): ReactElement {
  const w = useWording();
  const { stacked } = useLayout();
  const date = record.solarDate;
  const isFastDay = useFastDays()(date);
  return (
    <Tap onPress={() => openDay(date)} className="px-1 pb-1">
      <View className="flex-row items-center gap-3">
        <View
          className={`min-w-21 items-center ${stacked ? 'shrink flex-row flex-wrap gap-x-3' : ''}`}
        >
          <Text variant="numeral" tone="accent" className="-mt-3" maxFontSizeMultiplier={1.2}>
            {solarParts(date).day}
          </Text>
          <Text variant="secondary" tone="accent" bold>
            {w.weekday(date)}
          </Text>
        </View>
        {!stacked && (
          <View className="flex-1">
            <LunarLines record={record} />
          </View>
        )}
        {isFastDay && <FastBadge />}
      </View>
      {stacked && <LunarLines record={record} />}
    </Tap>
  );
}
