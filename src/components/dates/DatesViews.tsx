import type { ReactElement } from 'react';
import { finderStore } from '@/stores/finder';
import { ConvertScreen } from './convert/ConvertScreen';
import { FinderScreen } from './finder/FinderScreen';
import { SearchScreen } from './search/SearchScreen';
import type { DatesView } from './ViewSwitch';

const SCREENS = { dates: FinderScreen, search: SearchScreen, convert: ConvertScreen };

/** Called when the module loads, so that the finder's first render already has its results. */
export const loadFinderChoices = finderStore.load;

export function DatesViews({ view }: { view: DatesView }): ReactElement {
  const Shown = SCREENS[view];
  return <Shown />;
}
