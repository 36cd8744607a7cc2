import { lazyScreen } from '@/components/ui';

/** The tab's three routes load as one, since what separate chunks share joins the start-up script. */
export const DatesScreen = lazyScreen(
  async () => {
    const { DatesViews, loadFinderChoices } = await import('./DatesViews');
    await loadFinderChoices();
    return DatesViews;
  },
  { tab: true },
);
