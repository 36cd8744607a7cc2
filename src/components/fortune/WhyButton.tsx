import { useState, type ReactElement } from 'react';
import { Icon, Tap, Text, WhySheet, type Explanation } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { commonMessages } from '@/locales/common';
import { readingMessages } from '@/locales/reading';

interface Props {
  title: string;
  explain: () => Explanation;
}

export function WhyButton({ title, explain }: Props): ReactElement {
  const t = useMessages(readingMessages);
  const common = useMessages(commonMessages);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap
        aria-label={t('whyOf', { title })}
        onPress={() => setOpen(true)}
        className="min-h-touch min-w-touch flex-row items-center justify-end gap-1"
      >
        <Icon name="help-circle-outline" tone="accent" size={18} />
        <Text variant="label" tone="accent">
          {common('why')}
        </Text>
      </Tap>
      {open && <WhySheet title={title} onClose={() => setOpen(false)} {...explain()} />}
    </>
  );
}
