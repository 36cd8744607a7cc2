import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Needle } from '@/hooks/compass/needle';
import type { DialTurn } from '@/hooks/compass/useDialTurn';
import { useMessages } from '@/hooks/useMessages';
import { bearingTowards, turnBetween, type Aim } from '@/lib/compass';
import type { Trigram } from '@/lib/directions';
import { compassMessages } from '@/locales/compass';
import { RADIUS } from './Drawing';
import { Face } from './Face';
import { FacedMountain } from './FacedMountain';
import { Lodestone, Mirror } from './Hub';
import { Plate, Pointer, Rim } from './Plate';

interface Props {
  size: number;
  sentence: string;
  aim: Aim;
  trigram?: Trigram;
  aligned: boolean;
  needle: Needle;
  turn: DialTurn;
  byHand: boolean;
}

function Turning({
  rotation,
  children,
}: PropsWithChildren<Pick<DialTurn, 'rotation'>>): ReactElement {
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, turned]}>{children}</Animated.View>;
}

export function Dial(props: Props): ReactElement {
  const { size, aim, needle, turn, byHand } = props;
  const label = useMessages(compassMessages)(byHand ? 'dial.byHand' : 'dial.live', {
    aim: props.sentence,
  });
  const scale = size / (2 * RADIUS.plate);

  const drag = useMemo(() => {
    const bearingAt = (x: number, y: number): number => bearingTowards(x - size / 2, size / 2 - y);
    return Gesture.Pan()
      .enabled(byHand)
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ x, y, changeX, changeY }) =>
        turn.dragBy(turnBetween(bearingAt(x - changeX, y - changeY), bearingAt(x, y))),
      );
  }, [size, turn, byHand]);

  return (
    <GestureDetector gesture={drag}>
      <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
        <Plate scale={scale} />
        <Turning rotation={turn.rotation}>
          <Face
            scale={scale}
            marked={aim.direction}
            avoid={aim.kind === 'avoid'}
            trigram={props.trigram}
          />
          <FacedMountain scale={scale} needle={needle} />
        </Turning>
        <Mirror scale={scale} lit={aim.kind === 'centre'} />
        <Turning rotation={turn.rotation}>
          {aim.kind !== 'centre' && <Lodestone scale={scale} direction={aim.direction} />}
        </Turning>
        {props.aligned && aim.kind === 'seek' && <Rim scale={scale} />}
        <Pointer />
      </View>
    </GestureDetector>
  );
}
