import type { PropsWithChildren, ReactNode } from 'react';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';

/** Renders its children after the first frame, so that they do not delay the response to a tap. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useAfterFirstPaint() ? children : null;
}
