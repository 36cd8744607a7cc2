import type { ReactElement } from 'react';
import { dotted, lunarDateOf } from '@/components/almanac/phrases';
import { Text } from '@/components/ui';
import { Ask } from '@/components/why/WhyHost';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { DayRecord } from '@/lib/almanac';
import { branchOf, minguoYear, signOf } from '@/lib/calendar';
import { almanacMessages } from '@/locales/almanac';
import { Columns } from './PageParts';

/** The lunar date and the three pillars. */
export function Masthead({ record }: { record: DayRecord }): ReactElement {
  const t = useMessages(almanacMessages);
  const w = useWording();
  const english = w.language === 'en';
  const stacked = useLayout().narrow || english;
  const month = w.lunarMonth(record.lunarMonth, record.isLeapMonth);
  const sign = w.names.sign[signOf(branchOf(record.yearGZ))];

  return (
    <Columns stacked={stacked}>
      <Ask
        topic="lunar"
        record={record}
        className={`justify-center px-3.5 py-2.5 ${stacked ? '' : 'flex-1'}`}
      >
        <Text variant={english || record.isLeapMonth ? 'title' : 'display'} tone="accent">
          {lunarDateOf(record, w)}
        </Text>
        <Text variant="secondary" tone="soft">
          {dotted(
            w.weekday(record.solarDate),
            w.language === 'zh-Hant' && minguoYear(record.solarDate),
          )}
        </Text>
        <Text variant="secondary" tone="soft">
          {dotted(
            t('signYear', { sign }),
            t(record.lunarMonthLength === 30 ? 'longMonth' : 'shortMonth', { month }),
          )}
        </Text>
      </Ask>
      <Columns>
        {(['year', 'month', 'day'] as const).map((period) => {
          const pillar = record[`${period}GZ`];
          return (
            <Ask
              key={period}
              topic={period}
              record={record}
              className={`items-center py-2 ${stacked ? 'flex-1' : 'w-13 justify-center'} ${period === 'day' ? 'bg-tint' : ''}`}
            >
              <Text
                variant="header"
                face="han"
                tone={period === 'day' ? 'accent' : 'text'}
                className={stacked ? '' : 'w-8 text-center'}
              >
                {pillar}
              </Text>
              <Text variant="label" tone="soft" className="text-center">
                {english && `${w.pillar(pillar)}\n`}
                {t(`period.${period}`)}
              </Text>
            </Ask>
          );
        })}
      </Columns>
    </Columns>
  );
}
