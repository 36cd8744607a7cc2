import { Fragment, useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { Button, Card, Chip, Footnote, Medallion, Screen, Section, Text } from '@/components/ui';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { useLayout } from '@/hooks/useLayout';
import { useLunarYear } from '@/hooks/useLunarYear';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { branchOf, FIRST_YEAR, signOf, yearPillar, type Sign } from '@/lib/calendar';
import { zodiacYear, type ZodiacYear } from '@/lib/fortune';
import { signOfBirth } from '@/lib/fortune/profile';
import { commonMessages } from '@/locales/common';
import { zodiacMessages } from '@/locales/zodiac';
import { SavedPeople } from '../SavedPeople';
import { ScrollHere } from '../ScrollHere';
import { signGlyph } from '../signGlyph';
import { WhyButton } from '../WhyButton';
import { MonthCard } from './MonthCard';
import { SignPicker, YearPicker } from './Pickers';
import { StandingTags } from './StandingTags';
import { explainYear, relationList } from './zodiacWording';

function Summary({ fortune }: { fortune: ZodiacYear }): ReactElement {
  const t = useMessages(zodiacMessages);
  const w = useWording();
  const { stacked } = useLayout();
  const { sign, pillar, summary, months } = fortune;
  const spans = months.flatMap((month) => month.spans);
  const [from, to] = [spans[0].from, spans[spans.length - 1].to].map((date) =>
    w.date(date, 'short'),
  );
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        {!stacked && <Medallion glyph={signGlyph(sign, w)} tone="accent" />}
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="header">
            {t('heading', { sign: w.names.sign[sign], year: w.pillar(pillar, 'year') })}
          </Text>
          <Text variant="label" tone="soft">
            {t('span', { from, to })}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center justify-between gap-2">
        <StandingTags standing={fortune} ofYear />
        <WhyButton title={t('title')} explain={() => explainYear(fortune, w)} />
      </View>
      {summary.split('\n').map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  );
}

interface Start {
  year?: number;
  sign?: Sign;
}

function Zodiac(start: Start): ReactElement {
  const t = useMessages(zodiacMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const thisYear = Math.max(useLunarYear(), FIRST_YEAR);
  const [year, setYear] = useState(start.year ?? thisYear);
  const [sign, setSign] = useState(start.sign ?? signOf(branchOf(yearPillar(year))));
  const [jumps, setJumps] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const painted = useAfterFirstPaint();
  const today = useToday();
  const fortune = zodiacYear(year, sign, w.language);
  const thisMonth = fortune.months.find(({ spans }) =>
    spans.some(({ from, to }) => from <= today && today <= to),
  );

  function changeYear(chosen: number): void {
    setYear(chosen);
    setJumps(0);
  }

  return (
    <Screen dial scrollRef={scroller} title={t('title')}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <YearPicker value={year} onChange={changeYear} />
        <SignPicker value={sign} onChange={setSign} />
      </View>
      <Summary fortune={fortune} />
      {thisMonth && (
        <Button
          kind="quiet"
          icon="arrow-down"
          label={t('toThisMonth')}
          onPress={() => setJumps(jumps + 1)}
        />
      )}
      <Section title={t('offenders')}>
        <Card className="gap-3 p-4">
          <View className="flex-row flex-wrap gap-2">
            {fortune.offenders.map((offender) => (
              <Chip
                key={offender.sign}
                label={`${w.names.sign[offender.sign]} · ${relationList(offender.offences, w)}`}
                on={offender.sign === sign}
                onPress={() => setSign(offender.sign)}
              />
            ))}
          </View>
          <Text variant="secondary" tone="soft">
            {t('reassure')}
          </Text>
        </Card>
      </Section>
      <Section title={t('months')} />
      {painted &&
        fortune.months.map((month) => (
          <Fragment key={month.month}>
            {month === thisMonth && jumps > 0 && <ScrollHere key={jumps} scroller={scroller} />}
            <MonthCard year={year} month={month} isNow={month === thisMonth} />
          </Fragment>
        ))}
      <Footnote>{`${common('folkCustom')} · ${t('ours')}`}</Footnote>
    </Screen>
  );
}

/** Opens on this lunar year and the first person's sign, unless the link says otherwise. */
export function ZodiacScreen({
  profileId,
  year,
  sign,
}: Start & { profileId?: string }): ReactElement {
  return (
    <SavedPeople id={profileId}>
      {(reader) => (
        <Zodiac
          key={`${profileId}${year}${sign}`}
          year={year}
          sign={sign ?? (reader && signOfBirth(reader))}
        />
      )}
    </SavedPeople>
  );
}
