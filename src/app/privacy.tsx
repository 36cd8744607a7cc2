export { PrivacyScreen as default } from '@/components/lazyScreens';
