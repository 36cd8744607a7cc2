import { lazyScreen } from '@/components/ui';

export default lazyScreen(() =>
  import('@/components/about/AboutScreen').then((module) => module.AboutScreen),
);
