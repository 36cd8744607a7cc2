import type { ReactElement } from 'react';
import { AppShell } from '@/components/shell/AppShell';
import { AppProviders } from '@/providers/AppProviders';

/** A page opened by a link has the tabs behind it, so Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <AppShell />
    </AppProviders>
  );
}
