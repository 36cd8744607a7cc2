import type { ReactElement } from 'react';
import type { SeekSliderProps } from './SeekSlider';

export function SeekSlider(props: SeekSliderProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={props.label}
      aria-valuetext={props.valueText}
      disabled={!props.enabled}
      min={0}
      max={props.durationSec}
      value={Math.floor(props.positionSec)}
      onChange={({ target }) => props.onSeek(target.valueAsNumber)}
      className="mx-2 h-touch accent-accent"
    />
  );
}
