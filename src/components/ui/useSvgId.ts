import { useId } from 'react';

/** A gradient's id must be unique in a page, or a hidden screen's copy is the one that is used. */
export function useSvgId(): string {
  return useId().replace(/\W/g, '');
}
