import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { loadFonts } from '@/services/fonts';
import { hideSplash } from '@/services/splash';
import { followClock } from '@/stores/clock';
import { profilesStore } from '@/stores/profiles';
import { remindersStore } from '@/stores/reminders';
import { settingsStore } from '@/stores/settings';
import { weatherStore } from '@/stores/weather';
import { GestureRoot } from './GestureRoot';
import { LanguageProvider } from './LanguageProvider';
import { LookProvider } from './LookProvider';

const SHOWN_ON_TODAY = [settingsStore, weatherStore, remindersStore, profilesStore];

/** Holds the splash until the first screen can be drawn once, in the right language and theme. */
export function AppProviders({ children }: PropsWithChildren): ReactElement | null {
  const [ready, setReady] = useState(false);

  useEffect(() => followClock(), []);

  useEffect(() => {
    void Promise.allSettled([loadFonts(), ...SHOWN_ON_TODAY.map((store) => store.load())]).then(
      () => setReady(true),
    );
  }, []);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureRoot>
      <LanguageProvider>
        <LookProvider>{children}</LookProvider>
      </LanguageProvider>
    </GestureRoot>
  );
}
