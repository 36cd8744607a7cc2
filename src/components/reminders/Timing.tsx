import { useCallback, useState, type ReactElement } from 'react';
import { ListRow, RowGroup, Section, SwitchRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useObservances } from '@/hooks/useReminders';
import { useWording } from '@/hooks/useWording';
import { remindersMessages } from '@/locales/reminders';
import { changeReminders } from '@/stores/reminderChanges';
import { TimePicker } from './TimePicker';

const changeTime = (time: string): void => changeReminders({ time });

export function Timing(): ReactElement {
  const t = useMessages(remindersMessages);
  const w = useWording();
  const { dayBefore, time } = useObservances().reminders;
  const [picking, setPicking] = useState(false);
  const close = useCallback(() => setPicking(false), []);
  return (
    <Section title={t('timing.title')}>
      <RowGroup>
        <SwitchRow
          label={t('timing.dayBefore')}
          detail={t('timing.dayBeforeDetail')}
          on={dayBefore}
          onChange={(on) => changeReminders({ dayBefore: on })}
        />
        <ListRow label={t('timing.time')} value={w.time(time)} onPress={() => setPicking(true)} />
      </RowGroup>
      {picking && <TimePicker time={time} onChange={changeTime} onClose={close} />}
    </Section>
  );
}
