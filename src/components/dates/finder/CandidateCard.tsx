import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { dotted, lunarDateOf } from '@/components/almanac/phrases';
import { DateColumn } from '@/components/calendar/DateColumn';
import { openDay } from '@/components/calendar/dayLink';
import { Card, Icon, Tag, Tap, Text, type TypeChoice } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { solarParts } from '@/lib/calendar';
import { isJoint, type Candidate, type FinderQuery, type Reason } from '@/lib/finder';
import { finderMessages } from '@/locales/finder';
import { setShortlisted } from '@/stores/finder';
import { hourLines } from '../dayWords';
import { verdict } from '../purposeWords';
import { harmlessClash, reasonWords, scoreWords, sortedReasons } from './reasonWords';

interface Props {
  candidate: Candidate;
  query: FinderQuery;
}

const LINES = {
  flag: { icon: 'warning', iconTone: 'caution', tone: 'caution' },
  note: { icon: 'alert-circle-outline', iconTone: 'caution', tone: 'caution' },
  clear: { icon: 'checkmark-circle', iconTone: 'jade', tone: 'soft' },
  unchecked: { icon: 'paw-outline', iconTone: 'faint', tone: 'soft' },
  hours: { icon: 'time-outline', iconTone: 'faint', tone: 'soft' },
} as const;

/** A profile's name may hold characters that the bundled fonts lack. */
function faceFor(reason: Reason): TypeChoice['face'] {
  return 'people' in reason && reason.people.some(({ label }) => label) ? 'system' : 'sans';
}

function Line({
  kind,
  words,
  face,
}: { kind: keyof typeof LINES; words: string } & Pick<TypeChoice, 'face'>): ReactElement {
  const { icon, iconTone, tone } = LINES[kind];
  return (
    <View className="flex-row gap-1.5">
      <View className="justify-center" style={{ height: 24 * useLayout().scale }}>
        <Icon name={icon} tone={iconTone} size={18} />
      </View>
      <Text variant="secondary" face={face} tone={tone} bold={kind === 'flag'} className="flex-1">
        {words}
      </Text>
    </View>
  );
}

function Judgement({ candidate, query }: Props): ReactElement {
  const w = useWording();
  const { brief, warnings } = sortedReasons(candidate);
  const { matched, score, flagged, hours } = candidate;
  const checked = query.people.length > 0;
  const harmless = harmlessClash(candidate, checked, w);
  const saysWhich = matched.length > 0 && (isJoint(query.purpose) || query.listing !== 'suitable');
  return (
    <>
      <View className="flex-row flex-wrap gap-1 pb-0.5">
        <Tag label={scoreWords(score, w)} tone={flagged || score <= 0 ? 'text' : 'accent'} />
        {saysWhich && <Tag tone="jade" label={verdict('suitable', matched, w)} />}
        {brief.map((reason, position) => (
          <Tag key={position} face={faceFor(reason)} label={reasonWords(reason, w)} />
        ))}
      </View>
      {warnings.map((reason, position) => (
        <Line
          key={position}
          kind={reason.flag ? 'flag' : 'note'}
          face={faceFor(reason)}
          words={reasonWords(reason, w)}
        />
      ))}
      {harmless ? <Line kind={checked ? 'clear' : 'unchecked'} words={harmless} /> : null}
      <Line kind="hours" words={hourLines(hours, w).join('\n')} />
    </>
  );
}

export const CandidateCard = memo(function CandidateCard({
  starred,
  ...props
}: Props & { starred: boolean }): ReactElement {
  const t = useMessages(finderMessages);
  const w = useWording();
  const { stacked } = useLayout();
  const { purpose, listing } = props.query;
  const { date, record } = props.candidate;
  const { year } = solarParts(date);
  const otherYear = year !== solarParts(useToday()).year && w.year(year);
  const [lunar, pillar] = [lunarDateOf(record, w), w.pillar(record.dayGZ, 'day')];

  return (
    <Card>
      <Tap onPress={() => openDay(date)} className="flex-row py-3 pr-3">
        {!stacked && <DateColumn date={date} />}
        <View className="flex-1 justify-center gap-1 pl-3.5">
          <View className="pr-8">
            {stacked && (
              <Text variant="heading" tone="accent">
                {dotted(
                  otherYear ? w.date(date, 'short') : w.monthDay(date),
                  w.weekday(date, 'short'),
                )}
              </Text>
            )}
            {!stacked && otherYear ? (
              <Text variant="label" tone="accent" bold>
                {otherYear}
              </Text>
            ) : null}
            <Text variant="value">
              {w.language === 'en' ? `${lunar}\n${pillar}` : dotted(lunar, pillar)}
            </Text>
          </View>
          {listing === 'avoid' ? (
            <Line kind="note" words={verdict(listing, [purpose], w)} />
          ) : (
            <Judgement {...props} />
          )}
        </View>
      </Tap>
      <Tap
        role="checkbox"
        aria-checked={starred}
        aria-label={t('shortlist.star', { date: w.date(date) })}
        onPress={() => setShortlisted(purpose, date, !starred)}
        className="absolute right-0.5 top-0.5 h-touch w-touch items-center justify-center"
      >
        <Icon name={starred ? 'star' : 'star-outline'} tone={starred ? 'accent' : 'faint'} />
      </Tap>
    </Card>
  );
});
