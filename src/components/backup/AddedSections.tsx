import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { ListRow, RowGroup, Section, Text } from '@/components/ui';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { customDateKey } from '@/lib/reminders';
import { backupMessages } from '@/locales/backup';
import { remindersMessages } from '@/locales/reminders';
import { sutrasMessages } from '@/locales/sutras';
import type { RestorePlan } from '@/stores/backup';

const FIRST_PAINT_ROW_COUNT = 12;

/** Renders nothing if it has no rows. */
function RowSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement | null {
  const isPainted = useAfterFirstPaint();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup role="group" aria-label={title}>
        {isPainted ? rows : rows.slice(0, FIRST_PAINT_ROW_COUNT)}
      </RowGroup>
    </Section>
  );
}

export function AddedSections({ plan: { added, after } }: { plan: RestorePlan }): ReactElement {
  const t = useMessages(backupMessages);
  const reminders = useMessages(remindersMessages);
  const sutras = useMessages(sutrasMessages);
  const w = useWording();
  return (
    <>
      <RowSection title={t('preview.profiles', { total: added.profiles.length })}>
        {added.profiles.map(({ profile, conflictsWith }) => (
          <ListRow
            key={profile.id}
            face="system"
            label={profile.label}
            value={w.date(profile.birthSolar, 'short')}
            detail={
              conflictsWith &&
              t('preview.conflict', {
                label: conflictsWith.label,
                date: w.date(conflictsWith.birthSolar, 'short'),
              })
            }
          />
        ))}
      </RowSection>
      <RowSection title={t('preview.reminders')}>
        {added.enablesReminders && (
          <ListRow label={reminders('lunar.title')} value={t('preview.enables')} />
        )}
        {added.monthlyDays.length > 0 && (
          <ListRow
            label={reminders('lunar.days')}
            value={w.list(added.monthlyDays.map((day) => w.lunarDay(day)))}
          />
        )}
        {added.customDates.map((date) => (
          <ListRow
            key={customDateKey(date)}
            face="system"
            label={date.label}
            value={w.lunarDate({ month: date.lunarMonth, day: date.lunarDay })}
            detail={date.kind && reminders(`custom.kind.${date.kind}`)}
          />
        ))}
        {added.customDates.length > 0 && !after.reminders.enabled && (
          <Text variant="secondary" tone="caution" className="px-4 py-3">
            {reminders('custom.paused')}
          </Text>
        )}
      </RowSection>
      <RowSection title={t('preview.marks')}>
        {added.marks.map(({ sutraId, recitations }) => (
          <ListRow
            key={sutraId}
            label={sutras(`texts.${sutraId}.name`)}
            value={recitations > 0 ? sutras('recited', { count: recitations }) : undefined}
          />
        ))}
      </RowSection>
      <RowSection title={t('preview.finder')}>
        {added.members.length > 0 && (
          <ListRow label={t('preview.members')} value={String(added.members.length)} />
        )}
        {added.shortlist.length > 0 && (
          <ListRow label={t('preview.shortlist')} value={String(added.shortlist.length)} />
        )}
      </RowSection>
    </>
  );
}
