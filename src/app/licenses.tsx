export { LicensesScreen as default } from '@/components/lazyScreens';
