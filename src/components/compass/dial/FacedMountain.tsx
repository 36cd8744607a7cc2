import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { sectorPath } from '@/components/ui';
import { DIAL } from '@/constants/tokens';
import type { Needle } from '@/hooks/compass/needle';
import { bearingOfMountain, MOUNTAIN_SPAN, mountainAt } from '@/lib/compass';
import { Drawing, INK, RADIUS, type Scaled } from './Drawing';
import { MountainName } from './rings';

/** One gold cell laid over the ring, so that the face under it is left alone. */
export function FacedMountain({ scale, needle }: Scaled & { needle: Needle }): ReactElement | null {
  const mountain = useStore(needle, ({ degrees }) =>
    degrees === null ? null : mountainAt(degrees),
  );
  if (!mountain) return null;
  const bearing = bearingOfMountain(mountain);
  return (
    <Drawing scale={scale} radius={RADIUS.mountains}>
      <Path
        d={sectorPath(bearing, MOUNTAIN_SPAN, RADIUS.trigrams, RADIUS.mountains)}
        fill={DIAL.engraving}
      />
      <MountainName mountain={mountain} fill={INK.onAccent} />
    </Drawing>
  );
}
