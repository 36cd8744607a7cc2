export { BackupScreen as default } from '@/components/lazyScreens';
