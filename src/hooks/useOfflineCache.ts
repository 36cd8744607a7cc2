import { useEffect } from 'react';
import { useServices } from '@/providers/ServicesProvider';
import { reportCrash } from '@/services/crashReports';
import { showNotice } from '@/stores/notices';

/** Registers the offline cache after the first render, so that its downloads never delay Today. */
export function useOfflineCache(): void {
  const { offlineCache } = useServices();
  useEffect(() => {
    offlineCache
      ?.register(() => showNotice({ kind: 'updateReady', applyUpdate: offlineCache.applyUpdate }))
      .catch(reportCrash);
  }, [offlineCache]);
}
