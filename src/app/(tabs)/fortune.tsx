export { FortuneScreen as default } from '@/components/fortune/screens';
