import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { COLUMN, useDockSpace } from '@/components/ui';
import { useServices } from '@/providers/ServicesProvider';

/** The foot of Today: the quick cards, the ad if there is one, and room for the dock. */
export function Tray({ children }: PropsWithChildren): ReactElement {
  const { ads } = useServices();
  return (
    <View
      className={`${COLUMN} items-center gap-2 rounded-t-sheet border-t border-line bg-canvas pt-2.5`}
      style={{ paddingBottom: useDockSpace() + 8 }}
    >
      <View className="self-stretch px-4">{children}</View>
      {ads && <ads.Banner width={320} height={50} />}
    </View>
  );
}
