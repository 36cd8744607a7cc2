import {
  createContext,
  use,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { AdSlot } from '@/services/ads';
import { APP_CONFIG } from '@/services/appConfig';
import type { BoardProject } from '@/services/board/project';
import { reportCrash } from '@/services/crashReports';
import { offlineCache, type OfflineCache } from '@/services/offlineCache';
import type { PushGateway } from '@/services/push';
import { computedWeather, type WeatherSource } from '@/services/weather';
import { showNotice } from '@/stores/notices';

/** What an entry point may hand to the app. */
export interface Services {
  weather: WeatherSource;
  ads?: AdSlot;
  push?: PushGateway;
  board?: BoardProject;
  offlineCache?: OfflineCache;
}

const SHIPPED: Services = {
  weather: computedWeather,
  board: APP_CONFIG.firebase && { options: APP_CONFIG.firebase },
  offlineCache,
};
const ServicesContext = createContext(SHIPPED);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Partial<Services> }>): ReactElement {
  const all = useMemo(() => ({ ...SHIPPED, ...services }), [services]);
  const { push } = all;

  useEffect(() => {
    push?.register().catch(reportCrash);
    return push?.onMessage((message) => showNotice({ kind: 'push', message }));
  }, [push]);

  return <ServicesContext value={all}>{children}</ServicesContext>;
}

export function useServices(): Services {
  return use(ServicesContext);
}
