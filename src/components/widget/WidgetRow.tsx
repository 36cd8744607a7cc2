import { useState, type ReactElement } from 'react';
import { ListRow, Pending, Sheet } from '@/components/ui';
import { lazy, useLazy } from '@/hooks/useLazy';
import { useMessages } from '@/hooks/useMessages';
import { defineMessages } from '@/locales/messages';

// Separate from the `widget` namespace, which stays out of the start-up script.
const rowMessages = defineMessages('widgetRow', {
  'zh-Hant': { title: '主畫面小工具' },
  'zh-Hans': { title: '桌面小组件' },
  en: { title: 'Home-screen widget' },
});

const guideModule = lazy(() => import('./WidgetGuide'));

function LazyWidgetGuide(): ReactElement {
  const { value: guide, ...pending } = useLazy(guideModule);
  return guide ? <guide.WidgetGuide /> : <Pending {...pending} />;
}

export function WidgetRow(): ReactElement {
  const t = useMessages(rowMessages);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon="grid-outline" label={t('title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('title')} onClose={() => setIsOpen(false)}>
          <LazyWidgetGuide />
        </Sheet>
      )}
    </>
  );
}
