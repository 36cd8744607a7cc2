import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { isAboutHealth, type Purpose } from '@/lib/finder';
import { commonMessages } from '@/locales/common';

/** Shown whenever a date is sought for a matter of health. */
export function CareNotice({
  purposes,
}: {
  purposes: (Purpose | undefined)[];
}): ReactElement | null {
  const t = useMessages(commonMessages);
  if (!purposes.some((purpose) => purpose && isAboutHealth(purpose))) return null;
  return <Banner icon="medkit-outline" title={t('neverDelayCare')} />;
}
