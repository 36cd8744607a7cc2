import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text, type TypeChoice } from './Text';

interface Content extends Pick<TypeChoice, 'tone' | 'face' | 'variant'> {
  label: string;
  /** A second line under the label. */
  detail?: string;
  value?: string;
  icon?: IconName;
  /** Beside the label, such as a Tag. */
  badge?: ReactNode;
  disabled?: boolean;
}

const ROW = 'min-h-row flex-row items-center gap-3 px-4 py-2';

function RowContent({
  label,
  detail,
  value,
  icon,
  badge,
  tone,
  face,
  variant,
}: Content): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'accent'} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text
            variant={variant}
            tone={tone}
            face={face}
            className={`shrink ${badge ? '' : 'grow'}`}
          >
            {label}
          </Text>
          {badge}
          {value ? (
            <Text variant="secondary" tone="soft" face={face} className="shrink">
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="label" tone="soft" face={face}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

/** With `onPress` the whole row taps, and ends in a chevron unless given another `end`. */
export function ListRow({
  onPress,
  end,
  ...content
}: Content & { onPress?: () => void; end?: ReactNode }): ReactElement {
  if (!onPress) {
    return (
      <View className={ROW}>
        <RowContent {...content} />
        {end}
      </View>
    );
  }
  return (
    <Tap onPress={onPress} disabled={content.disabled} className={ROW}>
      <RowContent {...content} />
      {end === undefined ? <Icon name="chevron-forward" tone="faint" size={20} /> : end}
    </Tap>
  );
}

export function SwitchRow({
  on,
  onChange,
  ...content
}: Content & { on: boolean; onChange: (on: boolean) => void }): ReactElement {
  const track = on ? 'items-end border-accent bg-accent' : 'items-start border-edge bg-well';
  return (
    <Tap
      role="switch"
      aria-checked={on}
      disabled={content.disabled}
      onPress={() => onChange(!on)}
      className={ROW}
    >
      <RowContent {...content} />
      <View className={`h-8 w-13 justify-center rounded-full border px-1 ${track}`}>
        <View className={`h-6 w-6 rounded-full ${on ? 'bg-onAccent' : 'bg-edge'}`} />
      </View>
    </Tap>
  );
}

export function RadioRow({
  on,
  onPress,
  ...content
}: Content & { on: boolean; onPress: () => void }): ReactElement {
  const ring = on ? 'border-accent' : 'border-edge';
  return (
    <Tap
      role="radio"
      aria-checked={on}
      disabled={content.disabled}
      onPress={onPress}
      className={ROW}
    >
      <RowContent {...content} />
      <View className={`h-6 w-6 items-center justify-center rounded-full border-2 ${ring}`}>
        {on && <View className="h-3.5 w-3.5 rounded-full bg-accent" />}
      </View>
    </Tap>
  );
}

/** A row that is read, not tapped: a name and a few sentences on it. */
export function Definition({ name, meaning }: { name: string; meaning: string }): ReactElement {
  return (
    <View className="px-4 py-2.5">
      <Text bold>{name}</Text>
      <Text variant="secondary" tone="soft">
        {meaning}
      </Text>
    </View>
  );
}
