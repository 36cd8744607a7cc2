import type { ReactElement } from 'react';
import { View } from 'react-native';
import { verdictOf } from '@/components/almanac/phrases';
import { Icon, Text } from '@/components/ui';
import { Ask } from '@/components/why/WhyHost';
import { TYPE } from '@/constants/tokens';
import { useMessages } from '@/hooks/useMessages';
import { useCurrentHour } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { hoursOf, type DayRecord, type Hour } from '@/lib/almanac';
import { startHourOf } from '@/lib/calendar';
import { almanacMessages } from '@/locales/almanac';
import { twelveHour } from '@/locales/dateWording';
import { useLanguage } from '@/providers/LanguageProvider';

function Cell({ hour, isNow }: { hour: Hour; isNow: boolean }): ReactElement {
  const english = useLanguage() === 'en';
  const [clockHour, half] = twelveHour(startHourOf(hour.branch));
  const goodFill = isNow ? 'border-accent bg-accent' : 'border-accent bg-tint';
  const goodTone = isNow ? 'onAccent' : 'accent';
  const type = { tone: hour.good ? goodTone : 'faint', allowFontScaling: false } as const;
  return (
    <View className="flex-1 items-center">
      <View
        className={`items-center self-stretch rounded-t-tag border-b-2 py-0.5 ${hour.good ? goodFill : 'border-line bg-transparent'}`}
      >
        <Text {...type} bold={hour.good} variant={english ? 'label' : 'value'}>
          {english ? clockHour : hour.branch}
        </Text>
        {english && (
          <Text
            {...type}
            className="-mt-1"
            style={{ fontSize: TYPE.caption.size, lineHeight: TYPE.caption.line }}
          >
            {half}
          </Text>
        )}
      </View>
      <View className="h-3">{isNow && <Icon name="caret-up" tone="text" size={14} />}</View>
    </View>
  );
}

export function HourRibbon({ record }: { record: DayRecord }): ReactElement {
  const t = useMessages(almanacMessages);
  const w = useWording();
  const hours = hoursOf(record.dayGZ);
  const current = useCurrentHour(record);
  const now = hours.find(({ branch }) => branch === current);
  const nowLine = now && t('nowHour', { hour: w.hour(now.branch), range: w.hourRange(now.branch) });
  const good = w.list(hours.filter((hour) => hour.good).map(({ branch }) => w.hourRange(branch)));

  return (
    <Ask topic="hours" record={record} className="-mb-1 gap-1 px-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" bold>
          {t('goodHours')}
        </Text>
        {now && (
          <Text variant="label" tone="soft">
            {nowLine} ·{' '}
            <Text variant="label" bold tone={now.good ? 'accent' : 'soft'}>
              {verdictOf(now, w)}
            </Text>
          </Text>
        )}
      </View>
      <View role="img" aria-label={`${t('goodHours')} ${good}`} className="flex-row gap-0.5">
        {hours.map((hour) => (
          <Cell key={hour.branch} hour={hour} isNow={hour === now} />
        ))}
      </View>
    </Ask>
  );
}
