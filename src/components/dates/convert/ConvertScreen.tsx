import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DateField } from '@/components/calendar/DateField';
import { Card, Screen, Segmented } from '@/components/ui';
import { CONVERSIONS, useConverter, type Converter } from '@/hooks/useConverter';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { toLunar } from '@/lib/calendar';
import { commonMessages } from '@/locales/common';
import { convertMessages } from '@/locales/convert';
import { dateAndWeekday } from '../dayWords';
import { ViewSwitch } from '../ViewSwitch';
import { ConversionResult } from './ConversionResult';
import { LunarFields } from './LunarFields';

function SolarField({ typed, type, date: { value, error } }: Converter): ReactElement {
  const t = useMessages(convertMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const [typing, setTyping] = useState(false);
  const message = error && common(`error.${error}`);
  const unfinished = typing && (error === 'empty-date' || error === 'unreadable-date');
  return (
    <View className="px-3 pb-3">
      <DateField
        label={t('solarDate')}
        value={typed}
        hint={value ? dateAndWeekday(value, w) : message}
        error={unfinished ? undefined : message}
        enterKeyHint="done"
        selectTextOnFocus
        onChangeText={type}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
      />
    </View>
  );
}

export function ConvertScreen(): ReactElement {
  const t = useMessages(convertMessages);
  const common = useMessages(commonMessages);
  const converter = useConverter();
  const { conversion, date } = converter;
  const fromLunar = conversion === 'toSolar';
  const lunar = date.value ? toLunar(date.value) : fromLunar && converter.lunar;

  return (
    <Screen tab title={common('tabs.dates')}>
      <ViewSwitch view="convert" />
      <Card>
        <View className="p-3">
          <Segmented
            label={t('direction')}
            options={CONVERSIONS.map((value) => ({ value, label: t(value) }))}
            value={conversion}
            onChange={converter.turn}
          />
        </View>
        {fromLunar ? (
          <LunarFields lunar={converter.lunar} error={date.error} onChange={converter.pick} />
        ) : (
          <SolarField {...converter} />
        )}
      </Card>
      {lunar && <ConversionResult lunar={lunar} date={date.value} conversion={conversion} />}
    </Screen>
  );
}
