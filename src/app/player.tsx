export { PlayerScreen as default } from '@/components/lazyScreens';
