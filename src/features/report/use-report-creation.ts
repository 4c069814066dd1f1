import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useFormatters, useServices, useStores } from '@/hooks/app-context';
import { useServers } from '@/hooks/use-servers';
import { useShareFile } from '@/hooks/use-share-file';
import { useTaskCancellation } from '@/hooks/use-task-cancellation';
import { CancellationError } from '@/lib/utils/time-slicer';
import type { ReportOptions } from '@/modules/export/report/report-options';

import { createReportFile } from './create-report-file';
import type { ReportDefinition } from './report-definition';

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
  const { startTask, cancelTask } = useTaskCancellation();
  const [progressRatio, onProgress] = useState(0);

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async (options: ReportOptions) => {
      const signal = await startTask();
      const servers = [...customServers, ...builtInServers];
      return createReportFile(definition, {
        options,
        signal,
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

  function createReport(options: ReportOptions, onCreated: () => void): void {
    onProgress(0);
    mutate(options, {
      onSuccess: (file) => {
        onCreated();
        shareFile(() => file);
      },
    });
  }

  function cancelReport(): void {
    cancelTask();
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
