export { SutraListScreen as default } from '@/components/lazyScreens';
