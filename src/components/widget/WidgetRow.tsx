import { useState, type ReactElement } from 'react';
import { ListRow, Pending, Sheet } from '@/components/ui';
import { lazy, useLazy } from '@/hooks/useLazy';
import { useMessages } from '@/hooks/useMessages';
import { moreMessages } from '@/locales/more';

const guideModule = lazy(() => import('./WidgetGuide'));

function LazyWidgetGuide(): ReactElement {
  const { value: guide, ...pending } = useLazy(guideModule);
  return guide ? <guide.WidgetGuide /> : <Pending {...pending} />;
}

export function WidgetRow(): ReactElement {
  const t = useMessages(moreMessages);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon="grid-outline" label={t('widget')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('widget')} onClose={() => setIsOpen(false)}>
          <LazyWidgetGuide />
        </Sheet>
      )}
    </>
  );
}
