import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { KEYBOARD_PROPS } from './keyboardProps';

const FEEDBACK =
  'active:opacity-70 native:active:dip web:motion-safe:active:dip web:transition-[opacity,transform] web:duration-press';

/** Everything that can be pressed. It is a button unless given another role. */
export function Tap({ className = '', disabled, ...rest }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`${FEEDBACK} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...KEYBOARD_PROPS}
      {...rest}
    />
  );
}
