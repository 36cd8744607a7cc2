import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColourName } from '@/constants/tokens';
import { useLook } from '@/providers/LookProvider';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const KINDS = {
  solid: { fill: 'bg-accent', tone: 'onAccent' },
  quiet: { fill: 'bg-well', tone: 'text' },
  plain: { fill: '', tone: 'accent' },
  danger: { fill: 'border border-danger', tone: 'danger' },
} as const;

export interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface Props extends Action {
  /** A screen has at most one solid button. */
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({ label, kind = 'solid', icon, busy, ...action }: Props): ReactElement {
  const { fill, tone } = KINDS[kind];
  const { colours } = useLook();
  return (
    <Tap
      onPress={action.onPress}
      disabled={action.disabled || busy}
      aria-busy={busy}
      className={`min-h-control flex-row items-center justify-center gap-2 rounded-full px-5 py-2 ${fill}`}
    >
      {busy && <ActivityIndicator aria-hidden color={colours[tone]} />}
      {icon && !busy && <Icon name={icon} tone={tone} />}
      <Text bold tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({
  icon,
  label,
  tone = 'text',
  ...action
}: Action & { icon: IconName; tone?: ColourName }): ReactElement {
  return (
    <Tap
      aria-label={label}
      className="h-touch w-touch items-center justify-center rounded-full"
      {...action}
    >
      <Icon name={icon} tone={tone} />
    </Tap>
  );
}
