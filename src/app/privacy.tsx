import { lazyScreen } from '@/components/ui';

export default lazyScreen(() =>
  import('@/components/about/PrivacyScreen').then((module) => module.PrivacyScreen),
);
