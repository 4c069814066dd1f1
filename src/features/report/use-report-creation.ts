import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useFormatters, useServices, useStores } from '@/hooks/app-context';
import { useServers } from '@/hooks/use-servers';
import { useShareFile } from '@/hooks/use-share-file';
import { CancellationError } from '@/lib/utils/time-slicer';
import { waitForDelay } from '@/lib/utils/timeouts';
import type { ReportOptions } from '@/modules/export/report/report-options';

import { createReportFile } from './create-report-file';
import type { ReportDefinition } from './report-definition';

/** Lets the progress bar render before the first time slice. */
const RENDER_DELAY_MS = 20;

type ReportCreation = {
  /** Creates the PDF, then calls `onCreated` and opens the share sheet. */
  createReport: (options: ReportOptions, onCreated: () => void) => void;
  cancelReport: () => void;
  /** Null unless a report is being created, and 1 while it prints. */
  progressRatio: number | null;
  isSharing: boolean;
  error: Error | null;
};

/** Unmounting cancels the report. */
export function useReportCreation(definition: ReportDefinition): ReportCreation {
  const services = useServices();
  const stores = useStores();
  const formatters = useFormatters();
  const { builtInServers, customServers } = useServers();
  const { shareFile, isDisabled: isSharing } = useShareFile();
  const controllerRef = useRef<AbortController | null>(null);
  const [progressRatio, onProgress] = useState(0);

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async (request: { options: ReportOptions; signal: AbortSignal }) => {
      await waitForDelay(services.clock, RENDER_DELAY_MS);
      const servers = [...customServers, ...builtInServers];
      return createReportFile(definition, {
        ...request,
        services,
        stores,
        formatters,
        servers,
        onProgress,
      });
    },
    onError: (cause) => {
      if (!(cause instanceof CancellationError))
        services.logger.logError('Creating a report failed', cause);
    },
    gcTime: 0,
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function createReport(options: ReportOptions, onCreated: () => void): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    onProgress(0);
    mutate(
      { options, signal: controllerRef.current.signal },
      {
        onSuccess: (file) => {
          onCreated();
          shareFile(() => file);
        },
      },
    );
  }

  function cancelReport(): void {
    controllerRef.current?.abort();
    reset();
  }

  return {
    createReport,
    cancelReport,
    progressRatio: isPending ? progressRatio : null,
    isSharing,
    error,
  };
}
