import { startApp } from '@/startApp';
import { emulatorProject } from './backend/project';
import { localPush } from './standIns/localPush';
import { placeholderAds } from './standIns/placeholderAds';

startApp({
  ads: placeholderAds,
  push: localPush,
  board: emulatorProject,
  // Only the release export has a service worker.
  offlineCache: undefined,
});
