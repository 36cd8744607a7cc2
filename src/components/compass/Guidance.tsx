import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card, Icon, Tap, Text, type IconName } from '@/components/ui';
import type { Needle } from '@/hooks/compass/needle';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { compassMessages } from '@/locales/compass';
import { adviceFor, type Cue, type Stance } from './wording';

const ICONS: Record<Cue, IconName> = {
  left: 'arrow-undo',
  right: 'arrow-redo',
  aligned: 'checkmark',
  direction: 'navigate',
  avoid: 'remove-circle-outline',
  centre: 'locate-outline',
  upright: 'phone-landscape-outline',
};

function HoldButton({ needle }: { needle: Needle }): ReactElement {
  const t = useMessages(compassMessages);
  const held = useStore(needle, (reading) => reading.held);
  const empty = useStore(needle, ({ degrees }) => degrees === null);
  const tone = held ? 'accent' : 'soft';
  return (
    <Tap
      disabled={empty}
      onPress={() => needle.setState({ held: !held })}
      className={`min-h-row min-w-12 items-center justify-center rounded-cell border px-1.5 ${held ? 'border-accent bg-tint' : 'border-transparent bg-well'}`}
    >
      <Icon name={held ? 'lock-closed' : 'lock-open-outline'} tone={tone} size={20} />
      <Text variant="caption" tone={tone}>
        {t(held ? 'hold.release' : 'hold.hold')}
      </Text>
    </Tap>
  );
}

interface Props extends Pick<Stance, 'aim' | 'aligned' | 'trigram'> {
  needle: Needle;
  sentence: string;
  byHand: boolean;
}

/** What to do now, over where the target lies. */
export function Guidance({ needle, sentence, byHand, ...stance }: Props): ReactElement {
  const w = useWording();
  const { narrow } = useLayout();
  const degrees = useStore(needle, (reading) => reading.degrees);
  const upright = useStore(needle, ({ condition }) => condition === 'upright');
  const { cue, headline, facing } = adviceFor({ ...stance, degrees, upright }, w);
  const sought = stance.aim.kind === 'seek' && !upright;
  const quietTone = upright ? 'caution' : 'text';

  return (
    <Card>
      <View
        className={`min-h-22 flex-row items-center gap-3 px-3.5 py-3 ${cue === 'aligned' ? 'bg-tint' : 'bg-transparent'}`}
      >
        {!narrow && (
          <View
            className={`h-13 w-13 items-center justify-center rounded-full ${sought ? 'bg-accent' : 'bg-well'}`}
          >
            <Icon name={ICONS[cue]} tone={sought ? 'onAccent' : quietTone} size={28} />
          </View>
        )}
        <View className="flex-1">
          <Text
            variant={w.language === 'en' ? 'header' : 'title'}
            tone={sought ? 'accent' : quietTone}
          >
            {headline}
          </Text>
          <Text variant="secondary" tone="soft">
            {sentence}
          </Text>
          {facing ? (
            <Text variant="secondary" bold>
              {facing}
            </Text>
          ) : null}
        </View>
        {!byHand && <HoldButton needle={needle} />}
      </View>
    </Card>
  );
}
