import type { ReactElement } from 'react';
import { ConvertScreen } from './convert/ConvertScreen';
import { FinderScreen } from './finder/FinderScreen';
import { SearchScreen } from './search/SearchScreen';
import type { DatesView } from './ViewSwitch';

const SCREENS = { dates: FinderScreen, search: SearchScreen, convert: ConvertScreen };

export function DatesViews({ view }: { view: DatesView }): ReactElement {
  const Shown = SCREENS[view];
  return <Shown />;
}
