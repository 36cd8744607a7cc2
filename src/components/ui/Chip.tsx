import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text, type TypeChoice } from './Text';

interface Props extends Action, Pick<TypeChoice, 'face'> {
  /** A checkbox shows a tick when it is on. */
  role?: 'button' | 'radio' | 'checkbox';
  on?: boolean;
  icon?: IconName;
  /** Shows that it opens a picker. */
  opens?: boolean;
  spokenAs?: string;
  className?: string;
}

export function Chip(props: Props): ReactElement {
  const { label, role = 'button', on = false, icon, className = '' } = props;
  const state = on ? 'border-accent bg-tint' : 'border-transparent bg-well';
  return (
    <Tap
      role={role}
      aria-checked={role === 'button' ? undefined : on}
      aria-label={props.spokenAs}
      disabled={props.disabled}
      onPress={props.onPress}
      className={`min-h-touch min-w-touch max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 ${state} ${className}`}
    >
      {role === 'checkbox' && on && <Icon name="checkmark" tone="accent" size={18} />}
      {icon && <Icon name={icon} tone="accent" size={20} />}
      <Text
        variant="secondary"
        face={props.face}
        bold={on}
        tone={on ? 'accent' : 'text'}
        className="shrink text-center"
      >
        {label}
      </Text>
      {props.opens && <Icon name="chevron-down" tone="accent" size={16} />}
    </Tap>
  );
}

export function Tag({
  label,
  tone = 'soft',
  face,
}: { label: string } & Pick<TypeChoice, 'tone' | 'face'>): ReactElement {
  const fill = tone === 'accent' ? 'bg-tint' : 'bg-well';
  return (
    <View className={`max-w-full rounded-tag px-2 py-0.5 ${fill}`}>
      <Text variant="caption" tone={tone} face={face} bold={tone !== 'soft'}>
        {label}
      </Text>
    </View>
  );
}
