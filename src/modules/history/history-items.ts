import dayjs from 'dayjs';

import { createSearchMatcher } from '@/lib/utils/text';
import { getTestTitle } from '@/modules/format/test-title';
import { getNetworkName } from '@/modules/model/carrier';
import type { Test, TestType } from '@/modules/model/test-record';

/** A null `type` accepts every type. */
export type HistoryFilter = { type: TestType | null; query: string };

export type HistoryItem =
  | { kind: 'day'; key: string; dayStartMs: number }
  | { kind: 'test'; key: string; test: Test; isFirstOfDay: boolean; isLastOfDay: boolean };

function getSearchText(test: Test): string {
  return `${getTestTitle(test)} ${getNetworkName(test) ?? ''}`;
}

export function filterTests(tests: readonly Test[], { type, query }: HistoryFilter): Test[] {
  const testsOfType = tests.filter((test) => type === null || test.type === type);
  if (query === '') return testsOfType;

  // Matching is slow and most texts repeat, so each is matched once.
  const texts = [...new Set(testsOfType.map(getSearchText))];
  const matchingTexts = new Set(texts.filter(createSearchMatcher(query)));
  return testsOfType.filter((test) => matchingTexts.has(getSearchText(test)));
}

/** Puts a heading before the tests of each local day. `tests` is ordered newest first. */
export function groupTestsByDay(tests: readonly Test[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let dayStartMs = Infinity;

  tests.forEach((test, index) => {
    const isFirstOfDay = test.startedAt < dayStartMs;
    if (isFirstOfDay) {
      dayStartMs = dayjs(test.startedAt).startOf('day').valueOf();
      items.push({ kind: 'day', key: `day:${dayStartMs}`, dayStartMs });
    }
    const nextTest = tests[index + 1];
    const isLastOfDay = nextTest === undefined || nextTest.startedAt < dayStartMs;
    items.push({ kind: 'test', key: test.id, test, isFirstOfDay, isLastOfDay });
  });
  return items;
}
