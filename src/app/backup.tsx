import { lazyScreen } from '@/components/ui';

export default lazyScreen(() =>
  import('@/components/backup/BackupScreen').then((m) => m.BackupScreen),
);
