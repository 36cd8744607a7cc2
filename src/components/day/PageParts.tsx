import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Separated, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useLanguage } from '@/providers/LanguageProvider';

// The rules and cells of a printed almanac page.

export function Rows({ children }: PropsWithChildren): ReactElement {
  return <Separated by={<View className="h-px bg-rule" />}>{children}</Separated>;
}

export function Columns({
  stacked,
  children,
}: PropsWithChildren<{ stacked?: boolean }>): ReactElement {
  if (stacked) return <Rows>{children}</Rows>;
  return (
    <View className="flex-row">
      <Separated by={<View className="w-px bg-rule" />}>{children}</Separated>
    </View>
  );
}

export function DoubleRule({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="rounded-cell border-2 border-accent bg-card p-[3px]">
      <View className="overflow-hidden rounded-[8px] border border-accent">
        <Rows>{children}</Rows>
      </View>
    </View>
  );
}

/** A label beside its content, or above it where labels are long. */
export function Line({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  const english = useLanguage() === 'en';
  const above = useLayout().stacked || english;
  return (
    <View className={`min-h-touch px-3.5 py-2.5 ${above ? '' : 'flex-row gap-3'}`}>
      <Text variant="label" tone="soft" className={above ? '' : 'pt-[3px]'}>
        {label}
      </Text>
      <View className={above ? '' : 'flex-1'}>{children}</View>
    </View>
  );
}
