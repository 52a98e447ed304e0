import { QueryCache, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { type Core, openCore } from '@/core/core';
import { type AppStatus, getAppStatus } from '@/core/family/family-queries';
import { listProfileSummaries } from '@/core/profiles/profile-summaries';
import { getRefusal } from '@/core/refusal';
import type { Services } from '@/core/services';
import { reportCrash } from '@/core/telemetry/crash-report';
import { checkpointTimers } from '@/core/timer/checkpoint-timers';

import { getQueryOptions } from './core';

interface Runtime {
  core: Core;
  queryClient: QueryClient;
  initialStatus: AppStatus;
}

type RuntimeState =
  | { status: 'starting' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

function refreshQueries(queryClient: QueryClient): void {
  // A form takes its initial values from its first result, which must not be a stale one.
  queryClient.removeQueries({ type: 'inactive' });
  // Without the cancellation, a first read that is under way would be kept although it is stale.
  void queryClient
    .cancelQueries({ predicate: (query) => !query.isStatic() })
    .then(() => queryClient.invalidateQueries());
}

/** A refused command also refreshes the queries, because it often comes from a stale screen. */
function addQueryRefresh(core: Core, queryClient: QueryClient): Core {
  const refresh = (): void => refreshQueries(queryClient);
  return {
    ...core,
    runCommand: (command, ...args) => core.runCommand(command, ...args).finally(refresh),
    runWrite: (write, ...args) => core.runWrite(write, ...args).finally(refresh),
    eraseDatabase: () => core.eraseDatabase().finally(refresh),
  };
}

function createQueryClient(services: Services): QueryClient {
  function reportQueryError(error: unknown): void {
    if (!getRefusal(error)) {
      reportCrash(services, error);
    }
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportQueryError }),
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

/** Opens the database, brings it up to the current time and loads the first screen's data. */
async function startRuntime(services: Services): Promise<Runtime> {
  const queryClient = createQueryClient(services);
  const core = await openCore(services);
  try {
    // On a full disk this write fails, but the stored data can still be shown.
    await core.runCommand(checkpointTimers).catch((error: unknown) => reportCrash(services, error));
    await queryClient.fetchQuery(getQueryOptions(core, 'profileSummaries', listProfileSummaries));
    const initialStatus = await core.runQuery(getAppStatus);
    return { core: addQueryRefresh(core, queryClient), queryClient, initialStatus };
  } catch (error) {
    await core.close();
    throw error;
  }
}

/** Keeps the database open while the calling component is mounted. */
export function useRuntime(services: Services): RuntimeState {
  const [state, setState] = useState<RuntimeState>({ status: 'starting' });

  useEffect(() => {
    const startup = startRuntime(services).then(
      (runtime): RuntimeState => ({ status: 'ready', runtime }),
      (error: unknown): RuntimeState => ({ status: 'failed', error }),
    );
    void startup.then(setState);
    return () => {
      void startup.then((result) =>
        result.status === 'ready' ? result.runtime.core.close() : undefined,
      );
    };
  }, [services]);

  return state;
}
