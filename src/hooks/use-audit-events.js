import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';

import { readAuditPage } from '@/api/audit-api';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/services/services-context';
import { selectIsOnline } from '@/store/connection-slice';

/** Loads the audit trail page by page, and stores none of it on the phone. `events` is null until the first page. */
export function useAuditEvents(patientId) {
  const { firebase } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [{ events, hasNextPage }, setLoadedPages] = useState({ events: null, hasNextPage: true });

  async function appendPage() {
    const page = await readAuditPage(firebase, { lastEvent: events?.at(-1), patientId });

    setLoadedPages({ events: [...(events ?? []), ...page.events], hasNextPage: page.hasNextPage });
  }

  const { error, isBusy, run: loadNextPage } = useAsyncAction(appendPage, { requiresConnection: true });

  const loadFirstPage = useEffectEvent(() => {
    if (!events) {
      loadNextPage();
    }
  });

  useEffect(() => {
    if (isOnline) {
      loadFirstPage();
    }
  }, [isOnline]);

  return { error, events, hasNextPage, isLoading: isBusy, loadNextPage };
}
