export { RemindersScreen as default } from '@/components/lazyScreens';
