import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

export type ComparedRun = { test: Test; events: readonly TestEvent[] };
