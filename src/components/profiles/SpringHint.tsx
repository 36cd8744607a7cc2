import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { IsoDate } from '@/lib/calendar';
import { isNearSpring } from '@/lib/fortune/springYear';
import { birthMessages } from '@/locales/birth';
import { springMoment } from './birthWording';

export function SpringHint(birth: { birthSolar: IsoDate }): ReactElement | null {
  const t = useMessages(birthMessages);
  const w = useWording();
  if (!isNearSpring(birth.birthSolar)) return null;
  return (
    <Banner
      icon="leaf-outline"
      title={t('spring.title')}
      body={t('spring.body', springMoment(birth, w))}
    />
  );
}
