import { useRef, useState, type MouseEvent, type PointerEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { MOTION } from '@/constants/tokens';
import type { PagerProps } from './Pager';

const DRAG_THRESHOLD_PX = 12;
const PAGE_CHANGE_THRESHOLD_PX = 48;

/** react-native-pager-view has no web build. Adjacent pages are rendered only while moving. */
export function Pager({
  page,
  hasPage = () => true,
  renderPage,
  onChange,
}: PagerProps): ReactElement {
  const [isMoving, setIsMoving] = useState(false);
  const track = useRef<HTMLDivElement>(null);
  const gesture = useRef({ startX: 0, isPressed: false, isDrag: false });

  function setTrackOffset(offset: number): void {
    track.current?.getAnimations().forEach((animation) => animation.cancel());
    track.current?.style.setProperty('translate', `${offset}px`);
  }

  function animateTrackFrom(offset: number): void {
    setTrackOffset(0);
    const duration = matchMedia('(prefers-reduced-motion: reduce)').matches ? 0 : MOTION.fade;
    track.current
      ?.animate({ translate: [`${offset}px`, '0px'] }, { duration, easing: 'ease-out' })
      .addEventListener('finish', () => setIsMoving(false));
  }

  function handlePointerDown(event: PointerEvent): void {
    // React also bubbles events from a page's sheets, which are portals outside this element.
    const isPressed = event.currentTarget.contains(event.target as Node);
    gesture.current = { startX: event.clientX, isPressed, isDrag: false };
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!gesture.current.isPressed || event.buttons === 0) return;
    const distance = event.clientX - gesture.current.startX;
    if (!gesture.current.isDrag && Math.abs(distance) > DRAG_THRESHOLD_PX) {
      gesture.current.isDrag = true;
      event.currentTarget.setPointerCapture(event.pointerId);
      setIsMoving(true);
    }
    if (gesture.current.isDrag) setTrackOffset(distance);
  }

  function handlePointerUp(event: PointerEvent): void {
    const { startX, isPressed, isDrag } = gesture.current;
    gesture.current.isPressed = false;
    const distance = event.clientX - startX;
    const pageStep = -Math.sign(distance);
    if (!isPressed || !isDrag) return;
    if (Math.abs(distance) > PAGE_CHANGE_THRESHOLD_PX && hasPage(page + pageStep)) {
      onChange(page + pageStep);
      animateTrackFrom(distance + pageStep * event.currentTarget.clientWidth);
    } else {
      animateTrackFrom(distance);
    }
  }

  /** The browser cancels the pointer when it starts a vertical scroll. */
  function handlePointerCancel(): void {
    gesture.current.isPressed = false;
    animateTrackFrom(0);
  }

  /** A mouse drag ends with a click event. `detail` is 0 for a click from the keyboard. */
  function suppressClickAfterDrag(event: MouseEvent): void {
    if (gesture.current.isDrag && event.detail > 0) event.stopPropagation();
  }

  return (
    <div
      className="swipe-area flex flex-1 select-none overflow-hidden"
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onPointerCancel={handlePointerCancel}
      onClickCapture={suppressClickAfterDrag}
    >
      <div ref={track} className="relative flex-1">
        {(isMoving ? [page - 1, page, page + 1] : [page]).filter(hasPage).map((pageIndex) => (
          <View
            key={pageIndex}
            aria-hidden={pageIndex !== page}
            className="absolute h-full w-full"
            style={{ left: `${(pageIndex - page) * 100}%` }}
          >
            {renderPage(pageIndex)}
          </View>
        ))}
      </div>
    </div>
  );
}
