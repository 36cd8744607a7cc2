import type { ReactElement } from 'react';
import { HourList } from '@/components/almanac/HourList';
import { Definition, RowGroup, WhySheet } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import type { DayRecord } from '@/lib/almanac';
import { almanacMessages } from '@/locales/almanac';
import { MEANINGS } from '@/locales/meanings';
import { whyMessages } from '@/locales/why';
import { ACTIVITY_ANSWERS, activityAnswer, cautionAnswer } from './activityAnswers';
import { CALENDAR_ANSWERS, festivalAnswer } from './calendarAnswers';
import { CYCLE_ANSWERS, hourAnswer } from './cycleAnswers';
import { DIRECTION_ANSWERS } from './directionAnswers';
import type { Answer, Asking, Topic } from './topics';

const ANSWERS = {
  ...CALENDAR_ANSWERS,
  ...DIRECTION_ANSWERS,
  ...ACTIVITY_ANSWERS,
  ...CYCLE_ANSWERS,
};

function answerTo(topic: Topic, asking: Asking): Answer {
  if (typeof topic === 'string') return ANSWERS[topic](asking);
  if ('activity' in topic) return activityAnswer(asking, topic.activity);
  if ('caution' in topic) return cautionAnswer(asking, topic.caution);
  if ('festival' in topic) return festivalAnswer(asking, topic.festival);
  return hourAnswer(asking, topic.hour);
}

export interface Question {
  topic: Topic;
  record: DayRecord;
}

export function AnswerSheet({
  topic,
  record,
  onClose,
}: Question & { onClose: () => void }): ReactElement {
  const w = useWording();
  const {
    entries = [],
    hours,
    ...explanation
  } = answerTo(topic, {
    record,
    w,
    t: whyMessages(w.language),
    label: almanacMessages(w.language),
    meanings: MEANINGS[w.language],
    pillars: { month: w.pillar(record.monthGZ, 'month'), day: w.pillar(record.dayGZ, 'day') },
  });
  return (
    <WhySheet {...explanation} onClose={onClose}>
      {hours && <HourList record={record} only={hours} />}
      {entries.length > 0 && (
        <RowGroup>
          {entries.map((entry) => (
            <Definition key={entry.name} {...entry} />
          ))}
        </RowGroup>
      )}
    </WhySheet>
  );
}
