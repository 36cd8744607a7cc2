import type { ReactElement } from 'react';
import { BadLink } from '@/components/shell/BadLink';
import { DREAM_CATEGORIES } from '@/lib/dreams';
import { CategoryScreen } from './CategoryScreen';
import { SearchScreen } from './SearchScreen';

/** Checks the link's category here, since the route cannot without loading the dictionary. */
export function DreamsScreen({ category }: { category?: string | string[] }): ReactElement {
  if (!category) return <SearchScreen />;
  const known = DREAM_CATEGORIES.find((name) => name === category);
  return known ? <CategoryScreen category={known} /> : <BadLink />;
}
