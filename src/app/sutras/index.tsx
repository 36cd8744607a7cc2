import { lazyScreen } from '@/components/ui';

export default lazyScreen(() =>
  import('@/components/sutras/screens').then((m) => m.SutraListScreen),
);
