import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dotted } from '@/components/almanac/phrases';
import { DateColumn } from '@/components/calendar/DateColumn';
import { openDay } from '@/components/calendar/dayLink';
import { Card, Footnote, Icon, Screen, Section, Tag, Tap, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { deitiesOn, deityDaysFrom, type DeityDay } from '@/lib/almanac';
import { toLunar, type IsoDate } from '@/lib/calendar';
import { moreMessages } from '@/locales/more';

const DAYS_AHEAD = 30;

function DeityCard({ date, deities, today }: DeityDay & { today: IsoDate }): ReactElement {
  const t = useMessages(moreMessages);
  const w = useWording();
  return (
    <Tap onPress={() => openDay(date)}>
      <Card className="flex-row py-3">
        <DateColumn date={date} />
        <View className="flex-1 justify-center gap-1 pl-3">
          {deities.map(({ name, major, tradition }) => (
            <View key={name.en} className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
              <Text variant="value" className="shrink">
                {name[w.language]}
              </Text>
              <Tag label={t(`deities.${tradition}`)} />
              {major && <Tag tone="accent" label={t('deities.major')} />}
            </View>
          ))}
          <Text variant="secondary" tone="soft">
            {dotted(w.lunarDate(toLunar(date)), w.relativeDay(date, today))}
          </Text>
        </View>
        <View className="justify-center px-2">
          <Icon name="chevron-forward" tone="faint" size={20} />
        </View>
      </Card>
    </Tap>
  );
}

export function DeitiesScreen(): ReactElement {
  const t = useMessages(moreMessages);
  const today = useToday();
  const deities = deitiesOn(today);
  const ahead = deityDaysFrom(today, DAYS_AHEAD).filter(({ date }) => date > today);
  return (
    <Screen title={t('deities.title')}>
      <Section title={t('deities.today')}>
        {deities.length > 0 ? (
          <DeityCard date={today} deities={deities} today={today} />
        ) : (
          <Card className="p-4">
            <Text tone="soft">{t('deities.noneToday')}</Text>
          </Card>
        )}
      </Section>
      <Section title={t('deities.ahead')}>
        {ahead.map((day) => (
          <DeityCard key={day.date} {...day} today={today} />
        ))}
      </Section>
      <Footnote>{t('deities.note')}</Footnote>
    </Screen>
  );
}
