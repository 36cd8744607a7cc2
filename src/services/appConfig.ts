import Constants from 'expo-constants';
import type { BoardProject } from './board/project';

interface AppConfig {
  version?: string;
  sentryDsn?: string;
  firebase?: BoardProject['options'];
}

/** What app.config.js put into this build. */
export const APP_CONFIG: AppConfig = {
  version: Constants.expoConfig?.version,
  ...Constants.expoConfig?.extra,
};
