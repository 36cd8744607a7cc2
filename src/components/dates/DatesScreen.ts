import { lazyScreen } from '@/components/ui';

/** The tab's three routes load as one, since what separate chunks share joins the start-up script. */
export const DatesScreen = lazyScreen(() => import('./DatesViews').then((m) => m.DatesViews), {
  tab: true,
});
