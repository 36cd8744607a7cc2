import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerProps {
  /** Any whole number: the pages run on in both directions. */
  page: number;
  hasPage?: (page: number) => boolean;
  renderPage: (page: number) => ReactNode;
  onChange: (page: number) => void;
}

const CENTRE = 1;

/** The native pager mounts all its pages, so it holds three and returns to the middle one. */
export function Pager({
  page,
  hasPage = () => true,
  renderPage,
  onChange,
}: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const selected = useRef(CENTRE);
  const moving = useRef(false);
  // Until the jump back, the slot in view goes on showing the page that it landed on.
  const [landed, setLanded] = useState(CENTRE);

  useLayoutEffect(() => {
    if (landed !== CENTRE) pager.current?.setPageWithoutAnimation(CENTRE);
  }, [landed]);

  // Android reports the page and then comes to rest; iOS may do so in either order.
  function settle(): void {
    if (moving.current || selected.current === landed) return;
    const next = page + selected.current - CENTRE;
    if (!hasPage(next)) return pager.current?.setPage(CENTRE);
    setLanded(selected.current);
    if (next !== page) onChange(next);
  }

  return (
    <PagerView
      ref={pager}
      style={{ flex: 1 }}
      initialPage={CENTRE}
      onPageSelected={({ nativeEvent }) => {
        selected.current = nativeEvent.position;
        settle();
      }}
      onPageScrollStateChanged={({ nativeEvent }) => {
        moving.current = nativeEvent.pageScrollState !== 'idle';
        settle();
      }}
    >
      {[0, 1, 2].map((slot) => {
        const shown = slot === landed ? page : page + slot - CENTRE;
        return (
          <View key={slot} collapsable={false} aria-hidden={slot !== CENTRE}>
            {hasPage(shown) && renderPage(shown)}
          </View>
        );
      })}
    </PagerView>
  );
}
