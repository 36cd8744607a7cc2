import { lazyScreen } from '@/components/ui';

export default lazyScreen(() =>
  import('@/components/about/LicensesScreen').then((module) => module.LicensesScreen),
);
