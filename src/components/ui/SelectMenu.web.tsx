import type { ReactElement } from 'react';
import { RADII, SIZES, TYPE } from '@/constants/tokens';
import { useLook } from '@/providers/LookProvider';
import type { Choice } from './Segmented';

/** The browser's own menu, which keyboards, screen readers and phones already know. */
export function SelectMenu<Value extends string | number>(choice: Choice<Value>): ReactElement {
  const { colours, textScale } = useLook();
  return (
    <select
      aria-label={choice.label}
      value={choice.value}
      onChange={({ target }) => choice.onChange(choice.options[target.selectedIndex].value)}
      style={{
        position: 'relative',
        appearance: 'none',
        width: '100%',
        minHeight: SIZES.control - 2,
        padding: '0 32px 0 14px',
        borderRadius: RADII.cell,
        background: 'none',
        color: colours.text,
        font: `${TYPE.body.size * textScale}px DMSans, sans-serif`,
        cursor: 'pointer',
      }}
    >
      {choice.options.map(({ value, label }) => (
        <option key={value} value={value}>
          {label}
        </option>
      ))}
    </select>
  );
}
