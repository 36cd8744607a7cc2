import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dotted, pathLine } from '@/components/almanac/phrases';
import { Text } from '@/components/ui';
import { Ask } from '@/components/why/WhyHost';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { mansionOf, officerOf, pathOf, pengzuOf, type DayRecord } from '@/lib/almanac';
import { spiritsOf } from '@/lib/almanac/daySpirits';
import { nayinOf } from '@/lib/calendar';
import { almanacMessages } from '@/locales/almanac';
import { Columns, Line, Rows } from './PageParts';

/** The officer, path, mansion and 納音, the day's spirits, and 彭祖's two lines. */
export function SpiritRows({ record }: { record: DayRecord }): ReactElement {
  const t = useMessages(almanacMessages);
  const w = useWording();
  const { stacked } = useLayout();
  const mansion = mansionOf(record);

  const cell = (topic: 'officer' | 'path' | 'mansion' | 'nayin', value: string): ReactElement => (
    <Ask
      topic={topic}
      record={record}
      className={`px-3.5 py-2 ${stacked ? '' : 'flex-1 items-center'}`}
    >
      <Text variant="label" tone="soft">
        {t(topic)}
      </Text>
      <Text variant="value" className={stacked ? '' : 'text-center'}>
        {value}
      </Text>
    </Ask>
  );

  return (
    <Rows>
      <Columns stacked={stacked}>
        {cell('officer', t('officerDay', { officer: w.names.officer[officerOf(record)] }))}
        {cell('path', pathLine(pathOf(record.monthGZ, record.dayGZ), w))}
      </Columns>
      <Columns stacked={stacked}>
        {cell(
          'mansion',
          dotted(w.names.mansion[mansion.name], t(mansion.lucky ? 'lucky' : 'unlucky')),
        )}
        {cell('nayin', w.names.nayin[nayinOf(record.dayGZ)])}
      </Columns>
      {(['lucky', 'unlucky'] as const).map((kind) => {
        const names = spiritsOf(record)[kind].map((spirit) => w.names.daySpirit[spirit]);
        const words = w.language === 'en' || names.length === 0 ? [w.list(names)] : names;
        return (
          <Ask key={kind} topic={`${kind}Spirits`} record={record}>
            <Line label={t(`${kind}Spirits`)}>
              <View className="flex-row flex-wrap gap-x-3">
                {words.map((word) => (
                  <Text key={word} className="shrink">
                    {word}
                  </Text>
                ))}
              </View>
            </Line>
          </Ask>
        );
      })}
      <Ask topic="pengzu" record={record}>
        <Line label={t('pengzu')}>
          {pengzuOf(record.dayGZ).map((line) => (
            <Text key={line}>{w.names.pengzu[line]}</Text>
          ))}
        </Line>
      </Ask>
    </Rows>
  );
}
