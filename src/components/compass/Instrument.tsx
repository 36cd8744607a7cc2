import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDockSpace } from '@/components/ui';
import { useAlignment } from '@/hooks/compass/useAlignment';
import { useCompass } from '@/hooks/compass/useCompass';
import { useDialTurn } from '@/hooks/compass/useDialTurn';
import { useLayout } from '@/hooks/useLayout';
import type { Aim } from '@/lib/compass';
import type { Trigram } from '@/lib/directions';
import { Announcer } from './Announcer';
import { Dial } from './dial/Dial';
import { Guidance } from './Guidance';
import { HandControls } from './HandControls';
import { Readout } from './Readout';
import { AccuracyNote, DialBadge, TroubleBanner } from './SensorNotices';

/** The header, modes, readout and guidance, which should share the screen with the dial. */
const COMPANY_HEIGHT = 296;
const SMALLEST_DIAL = 288;

function useDialSize(): number {
  const { height } = useWindowDimensions();
  const room = height - useSafeAreaInsets().top - useDockSpace() - COMPANY_HEIGHT;
  return Math.min(useLayout().contentWidth, Math.max(room, SMALLEST_DIAL));
}

interface Props {
  aim: Aim;
  /** Where the aim lies, in words. */
  sentence: string;
  trigram?: Trigram;
  /** Takes the guidance's place while there is nothing to aim at. */
  invitation: ReactNode;
}

/** Everything on the screen that answers to the sensors. */
export function Instrument({ aim, sentence, trigram, invitation }: Props): ReactElement {
  const compass = useCompass();
  const { needle, byHand } = compass;
  const turn = useDialTurn(compass);
  const size = useDialSize();
  const stance = { needle, aim, trigram, aligned: useAlignment(needle, aim) };
  const guidance =
    aim.kind === 'none' ? invitation : <Guidance {...stance} sentence={sentence} byHand={byHand} />;

  return (
    <>
      <TroubleBanner {...compass} />
      {byHand ? guidance : <Readout needle={needle} />}
      {/* Clips the corners of the turning layers, which would otherwise widen the page. */}
      <View className="items-center overflow-hidden pb-1 pt-2">
        <View>
          <Dial {...stance} size={size} sentence={sentence} turn={turn} byHand={byHand} />
          <DialBadge needle={needle} />
        </View>
      </View>
      {!byHand && guidance}
      {byHand ? <HandControls turn={turn} /> : <AccuracyNote needle={needle} aim={aim} />}
      {compass.running && !byHand && <Announcer {...stance} />}
    </>
  );
}
