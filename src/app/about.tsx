export { AboutScreen as default } from '@/components/lazyScreens';
