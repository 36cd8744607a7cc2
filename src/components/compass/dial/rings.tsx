import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { sectorPath, trigramPath } from '@/components/ui';
import { DIAL } from '@/constants/tokens';
import { useWording } from '@/hooks/useWording';
import {
  bearingOfMountain,
  MOUNTAINS,
  SECTOR_SPAN,
  sectorAt,
  trigramIn,
  type Mountain,
} from '@/lib/compass';
import { bearingOf, DIRECTIONS, TRIGRAMS, type Direction, type Trigram } from '@/lib/directions';
import { sectorsOf } from '@/lib/fortune/trigram';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { useLanguage } from '@/providers/LanguageProvider';
import { INK, Inscription, RADIUS } from './Drawing';

interface RingProps {
  marked?: Direction;
}

const NUMBERED = [30, 60, 120, 150, 210, 240, 300, 330];

function inkAt(bearing: number, marked: Direction | undefined, plain: string): string {
  return sectorAt(bearing) === marked ? DIAL.onTarget : plain;
}

export function DegreeRing({ marked }: RingProps): ReactElement {
  const { language, names } = useWording();
  const radius = (RADIUS.degrees + RADIUS.mountains) / 2;
  return (
    <G>
      {NUMBERED.map((bearing) => (
        <Inscription
          key={bearing}
          text={String(bearing)}
          bearing={bearing}
          radius={radius}
          size={13}
          face="sans"
          fill={inkAt(bearing, marked, INK.faint)}
        />
      ))}
      {DIRECTIONS.map((direction) => (
        <Inscription
          key={direction}
          text={language === 'en' ? direction : names.direction[direction]}
          bearing={bearingOf(direction)}
          radius={radius}
          size={direction.length === 1 ? 15 : 13}
          face="bold"
          fill={inkAt(bearingOf(direction), marked, direction === 'N' ? INK.danger : INK.text)}
        />
      ))}
    </G>
  );
}

export function MountainName(props: { mountain: Mountain; fill: string }): ReactElement {
  return (
    <Inscription
      text={props.mountain}
      bearing={bearingOfMountain(props.mountain)}
      radius={(RADIUS.mountains + RADIUS.trigrams) / 2}
      size={20}
      fill={props.fill}
    />
  );
}

export function MountainRing({ marked }: RingProps): ReactElement[] {
  return MOUNTAINS.map((mountain) => (
    <MountainName
      key={mountain}
      mountain={mountain}
      fill={inkAt(bearingOfMountain(mountain), marked, DIAL.engraving)}
    />
  ));
}

export function TrigramRing({ marked }: RingProps): ReactElement[] {
  // The engraving is Chinese in every language.
  const t = fortuneNamesMessages(useLanguage() === 'zh-Hans' ? 'zh-Hans' : 'zh-Hant');
  return TRIGRAMS.map((trigram, index) => {
    const bearing = index * SECTOR_SPAN;
    return (
      <G key={trigram}>
        <Path
          d={trigramPath(trigram, 28, 83)}
          transform={`rotate(${bearing})`}
          fill={inkAt(bearing, marked, DIAL.engraving)}
        />
        <Inscription
          text={t(`trigram.${trigram}`)}
          bearing={bearing}
          radius={70}
          size={16}
          fill={inkAt(bearing, marked, INK.text)}
        />
      </G>
    );
  });
}

/** A person's eight sectors. The good ones are gold, under a gold arc. */
export function SectorRing({ marked, trigram }: RingProps & { trigram: Trigram }): ReactElement[] {
  const language = useLanguage();
  const t = fortuneNamesMessages(language);
  return sectorsOf(trigram).map(({ name, direction, good }) => {
    const bearing = bearingOf(direction);
    const fill = inkAt(bearing, marked, good ? DIAL.engraving : INK.faint);
    return (
      <G key={name}>
        {good && (
          <Path
            d={sectorPath(bearing, SECTOR_SPAN - 4, RADIUS.trigrams - 4, RADIUS.trigrams)}
            fill={DIAL.engraving}
          />
        )}
        <Inscription
          text={t(`sector.${name}`)}
          bearing={bearing}
          radius={89}
          fill={fill}
          {...(language === 'en' ? { size: 13, face: 'bold' } : { size: 17 })}
        />
        <Path
          d={trigramPath(trigramIn(direction), 21, 62)}
          transform={`rotate(${bearing})`}
          fill={fill}
        />
      </G>
    );
  });
}
