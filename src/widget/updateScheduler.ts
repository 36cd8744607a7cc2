import { AppState } from 'react-native';
import { wallClockParts } from '@/lib/calendar';
import { reportCrash } from '@/services/crashReports';
import { clockStore } from '@/stores/clock';
import { settingsStore } from '@/stores/settings';

/** Keeps an update off the JavaScript thread while the screen that triggered it renders. */
const UPDATE_DELAY_MS = 3000;

/** Calls `updateWidgets` after launch, resume, and a change of language, theme, date or zone. */
export function startUpdateScheduler(updateWidgets: () => Promise<void>): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runUpdate(): void {
    clearTimeout(timer);
    timer = undefined;
    updateWidgets().catch(reportCrash);
  }

  function scheduleUpdate(): void {
    clearTimeout(timer);
    timer = setTimeout(runUpdate, UPDATE_DELAY_MS);
  }

  scheduleUpdate();

  settingsStore.subscribe(({ value }, { value: previous }) => {
    if (value.language !== previous.language || value.theme !== previous.theme) scheduleUpdate();
  });

  clockStore.subscribe((clock, previous) => {
    const isNewDate = wallClockParts(clock.now).date !== wallClockParts(previous.now).date;
    if (isNewDate || clock.now < previous.now || clock.zone !== previous.zone) scheduleUpdate();
  });

  AppState.addEventListener('change', (state) => {
    if (state === 'active') scheduleUpdate();
    // Timers are suspended in the background, which is when the widget becomes visible.
    else if (timer !== undefined) runUpdate();
  });
}
