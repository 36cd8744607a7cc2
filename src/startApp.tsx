import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import type { Services } from '@/providers/ServicesProvider';
import { startCrashReports } from '@/services/crashReports';
import { resumeShareCacheCleanup } from '@/services/shareFileCache';
import { holdSplash } from '@/services/splash';
import { registerWidgets } from '@/widget/registerWidgets';
import { Root } from './Root';

export function startApp(services: Partial<Services>): void {
  startCrashReports();
  void holdSplash();
  registerWidgets();
  resumeShareCacheCleanup();
  registerRootComponent(() => <Root services={services} />);
}
