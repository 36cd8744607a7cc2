import { lazyScreen } from '@/components/ui';

export default lazyScreen(() =>
  import('@/components/reminders/RemindersScreen').then((m) => m.RemindersScreen),
);
