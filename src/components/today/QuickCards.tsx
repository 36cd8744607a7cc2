import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { lunarDateOf } from '@/components/almanac/phrases';
import { openDay } from '@/components/calendar/dayLink';
import { Icon, Pager, Tap, Text } from '@/components/ui';
import { SIZES, TYPE } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useDayRecord } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { commonFirst, type DayRecord } from '@/lib/almanac';
import { solarParts, type IsoDate } from '@/lib/calendar';
import { mod, range } from '@/lib/numbers';
import { todayMessages } from '@/locales/today';
import { capitalised, type Wording } from '@/locales/wording';

/** Below this height, in standard-size points, the cards fold to one bar. */
const FOLD_BELOW = 700;
/** The longest activity name that a card has room for. */
const LONGEST_NAME = 9;
/** The content width, in standard-size points, that two English cards need. */
const ENGLISH_PAIR_WIDTH = 350;

function cardsOf(record: DayRecord, w: Wording): { label: string; value: string }[] {
  const t = todayMessages(w.language);
  const lunar = { name: lunarDateOf(record, w), month: record.lunarMonth, day: record.lunarDay };
  const names = commonFirst(record.suitable).map((activity) => w.names.activity[activity]);
  const [first = '', ...rest] = names;
  const named = first !== '' && first.length <= LONGEST_NAME;
  return [
    {
      label: t(record.isLeapMonth ? 'card.leap' : 'card.lunar', lunar),
      value: t('shortLunar', lunar),
    },
    { label: t('card.pillars'), value: t('shortPillar', { pillar: w.pillar(record.dayGZ) }) },
    { label: t('card.wealth'), value: w.names.compassPoint[record.wealthDir] },
    {
      label: t('card.activities'),
      value: named
        ? capitalised(first) + (rest.length > 0 ? ` +${rest.length}` : '')
        : t('things', { count: names.length }),
    },
  ];
}

interface Props {
  date: IsoDate;
  live: boolean;
  onPickDate: () => void;
}

export function QuickCards({ date, live, onPickDate }: Props): ReactElement {
  const t = useMessages(todayMessages);
  const w = useWording();
  const { contentWidth, scale, narrow, stacked } = useLayout();
  const folded = useWindowDimensions().height / scale < FOLD_BELOW || stacked;
  const [page, setPage] = useState(0);
  const cards = cardsOf(useDayRecord(live ? undefined : date), w);
  const fitsTwoCards = w.language === 'en' ? contentWidth / scale >= ENGLISH_PAIR_WIDTH : !narrow;
  const perPage = fitsTwoCards && !folded ? 2 : 1;
  const pages = cards.length / perPage;
  const { month, day } = solarParts(date);
  const shortDate = t('shortDate', { month, day, name: w.month(month, 'short') });
  // English at a large size has no room for a label and its value on one line.
  const oneLine = folded && !(w.language === 'en' && narrow);
  const lines = TYPE.value.line + (oneLine ? 0 : TYPE.caption.line);

  return (
    <View
      className="flex-row gap-1.5"
      style={{ height: Math.max(SIZES.touch, lines * scale + (folded ? 0 : 10)) }}
    >
      <Tap
        aria-label={`${t('lookUp')} ${shortDate}, ${w.date(date)}`}
        onPress={onPickDate}
        className="min-w-16 items-center justify-center rounded-cell bg-tint px-2"
      >
        {!folded && (
          <Text variant="caption" tone="accent">
            {t('lookUp')}
          </Text>
        )}
        <View className="flex-row items-center gap-0.5">
          <Text bold tone="accent" variant={w.language === 'en' || narrow ? 'label' : 'body'}>
            {shortDate}
          </Text>
          <Icon name="chevron-down" tone="accent" size={14} />
        </View>
      </Tap>
      <Pager
        page={page}
        onChange={setPage}
        renderPage={(shown) => (
          <View className="flex-1 flex-row gap-1.5">
            {range(mod(shown, pages) * perPage, perPage).map((index) => (
              <Tap
                key={index}
                onPress={() => openDay(date)}
                className={`grow rounded-cell bg-well px-2 ${oneLine ? 'flex-row items-center justify-center gap-1.5' : 'items-center justify-center'}`}
              >
                <Text variant="caption" tone="soft">
                  {cards[index].label}
                </Text>
                <Text variant={narrow && stacked ? 'label' : 'value'} face="serif" bold>
                  {cards[index].value}
                </Text>
              </Tap>
            ))}
          </View>
        )}
      />
      <Tap
        aria-label={t('nextCards')}
        onPress={() => setPage(page + 1)}
        className="-ml-1.5 -mr-2 w-touch items-center justify-center gap-1"
      >
        <Icon name="chevron-forward" size={20} />
        <View className="flex-row gap-0.5">
          {range(0, pages).map((dot) => (
            <View
              key={dot}
              className={`h-1 rounded-full ${dot === mod(page, pages) ? 'w-3 bg-accent' : 'w-1 bg-edge'}`}
            />
          ))}
        </View>
      </Tap>
    </View>
  );
}
