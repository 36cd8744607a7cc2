import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import type { Sharing } from '@/hooks/useSharing';
import { shareMessages } from '@/locales/share';

/** Says how sharing went, unless the share sheet has already shown it. */
export function SharingNote({
  outcome,
  className = '',
}: Pick<Sharing, 'outcome'> & { className?: string }): ReactElement | null {
  const t = useMessages(shareMessages);
  if (!outcome || outcome === 'offered') return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="secondary"
      tone={outcome === 'failed' ? 'danger' : 'jade'}
      className={`px-1 text-center ${className}`}
    >
      {t(outcome)}
    </Text>
  );
}
