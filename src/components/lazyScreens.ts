import { lazyScreen } from '@/components/ui';

// Declared outside the route files, so that the screens that link to them can preload them.
export const CompassScreen = lazyScreen(
  () => import('./compass/CompassScreen').then((module) => module.CompassScreen),
  { tab: true },
);
export const DreamsScreen = lazyScreen(() =>
  import('./dreams/DreamsScreen').then((module) => module.DreamsScreen),
);
export const RemindersScreen = lazyScreen(() =>
  import('./reminders/RemindersScreen').then((module) => module.RemindersScreen),
);
export const SutraListScreen = lazyScreen(() =>
  import('./sutras/screens').then((module) => module.SutraListScreen),
);
export const ReaderScreen = lazyScreen(() =>
  import('./sutras/screens').then((module) => module.ReaderScreen),
);
export const PlayerScreen = lazyScreen(() =>
  import('./player/loaded').then((module) => module.PlayerScreen),
);
export const AboutScreen = lazyScreen(() =>
  import('./about/AboutScreen').then((module) => module.AboutScreen),
);
export const LicensesScreen = lazyScreen(() =>
  import('./about/LicensesScreen').then((module) => module.LicensesScreen),
);
export const PrivacyScreen = lazyScreen(() =>
  import('./about/PrivacyScreen').then((module) => module.PrivacyScreen),
);
export const BackupScreen = lazyScreen(() =>
  import('./backup/BackupScreen').then((module) => module.BackupScreen),
);
export const DayScreen = lazyScreen(() =>
  import('./day/DayScreen').then((module) => module.DayScreen),
);
export const MonthScreen = lazyScreen(() =>
  import('./month/MonthScreen').then((module) => module.MonthScreen),
);
