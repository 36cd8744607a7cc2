import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { trigramPath } from '@/components/ui';
import type { Trigram } from '@/lib/directions';

interface Props {
  trigram: Trigram;
  colour: string;
  width: number;
}

export function TrigramMark({ trigram, colour, width }: Props): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width * 0.64} viewBox="-50 -64 100 64">
      <Path d={trigramPath(trigram, 100, 0)} fill={colour} />
    </Svg>
  );
}
