import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { BadLink } from '@/components/shell/BadLink';
import { Button, Screen, ScrollingSegmented, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useDayRecord, useToday } from '@/hooks/useNow';
import { useSaved } from '@/hooks/useSaved';
import { useWording } from '@/hooks/useWording';
import { isSupported } from '@/lib/calendar';
import { aimOf, MODES, readCompassLink, type CompassParams, type Selection } from '@/lib/compass';
import { commonMessages } from '@/locales/common';
import { compassMessages } from '@/locales/compass';
import { profilesStore } from '@/stores/profiles';
import { FetusTaboos, Targets, WhyButton } from './details';
import { Instrument } from './Instrument';
import { choose, Invitation, SubjectChip, SubjectSheet } from './pickers';
import { aimSentence } from './wording';

function Compass({ selection }: { selection: Selection }): ReactElement {
  const t = useMessages(compassMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const { mode, date, target } = selection;
  const day = useDayRecord(date);
  const page = useRef<ScrollView>(null);
  const [picking, setPicking] = useState(false);
  const opener = { selection, onOpen: () => setPicking(true) };
  const aim = aimOf(selection, day);
  const sentence = aimSentence(selection, day, aim, w);
  const chart = mode === 'trigram' ? selection.chart : undefined;
  const daily = mode !== 'peach' && mode !== 'trigram';

  // A new target, from a link or from the list below, brings the dial back into view.
  useEffect(() => page.current?.scrollTo({ y: 0 }), [sentence]);

  return (
    <Screen
      tab
      dial={false}
      title={common('tabs.compass')}
      actions={<SubjectChip {...opener} day={day} />}
      scrollRef={page}
    >
      <ScrollingSegmented
        label={t('modes')}
        options={MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
        value={mode}
        onChange={(chosen) => choose({ mode: chosen })}
      />
      {(daily ? day.turned : chart?.undecided) && (
        <Text variant="label" tone="caution" className="text-center">
          {t(daily ? 'turned' : 'undecided')}
        </Text>
      )}
      <Instrument
        aim={aim}
        sentence={sentence}
        trigram={chart?.trigram}
        invitation={<Invitation {...opener} sentence={sentence} />}
      />
      {mode === 'fetus' && <FetusTaboos day={day} />}
      {chart && (
        <Targets chart={chart} target={target} onChange={(chosen) => choose({ target: chosen })} />
      )}
      {daily && date ? (
        <Button
          kind="quiet"
          label={common('backToToday')}
          onPress={() => choose({ date: undefined })}
        />
      ) : null}
      <WhyButton mode={mode} day={day} />
      {picking && <SubjectSheet selection={selection} onClose={() => setPicking(false)} />}
    </Screen>
  );
}

export function CompassScreen({ params }: { params: CompassParams }): ReactElement {
  const t = useMessages(compassMessages);
  const today = useToday();
  const { status, value } = useSaved(profilesStore);
  if (status === 'loading') return <Screen tab dial={false} title={null} />;

  const link = readCompassLink(params, value.profiles);
  if ('unknown' in link) return <BadLink tab reason={t(`unknown.${link.unknown}`)} />;
  if ('dateError' in link) return <BadLink tab error={link.dateError} />;
  if (!isSupported(link.selection.date ?? today)) return <BadLink tab error="out-of-range" />;
  return <Compass selection={link.selection} />;
}
