import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Text, type IconName } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useWeather } from '@/hooks/useWeather';
import { useWording } from '@/hooks/useWording';
import type { IsoDate } from '@/lib/calendar';
import { weatherMessages } from '@/locales/weather';
import { CitySheet } from './CitySheet';

function Item({ icon, children }: PropsWithChildren<{ icon: IconName }>): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={16} />
      <Text variant="label" tone="soft" className="shrink">
        {children}
      </Text>
    </View>
  );
}

/** Temperature, sunrise and sunset. A tap chooses the city. */
export function WeatherStrip({ date }: { date: IsoDate }): ReactElement {
  const t = useMessages(weatherMessages);
  const w = useWording();
  const { city, sun, temperature } = useWeather(date);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Tap
        onPress={() => setChoosing(true)}
        className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-2 px-1 py-1.5"
      >
        <Item icon="thermometer-outline">
          {city && `${city.name[w.language]} `}
          {temperature ? (
            <Text variant="secondary" bold>{`${Math.round(temperature.celsius)}°C`}</Text>
          ) : (
            `${city ? '· ' : ''}${t('unavailable')}`
          )}
          {temperature?.takenAt && t('takenAt', { time: w.time(temperature.takenAt) })}
        </Item>
        {sun && (
          <View className="max-w-full flex-row flex-wrap gap-x-2">
            <Item icon="sunny-outline">{t('sunrise', { time: w.time(sun.sunrise) })}</Item>
            <Item icon="moon-outline">{t('sunset', { time: w.time(sun.sunset) })}</Item>
          </View>
        )}
        {!city && (
          <Text variant="label" tone="accent" bold>
            {t('choose')}
          </Text>
        )}
      </Tap>
      {choosing && <CitySheet onClose={() => setChoosing(false)} />}
    </>
  );
}
