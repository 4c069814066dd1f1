import { buildTest } from '@dev/sample-data/record-builders';

import { filterTests, groupTestsByDay, type HistoryFilter } from './history-items';

describe('filterTests', () => {
  const tests = [
    buildTest({ id: 'speed' }),
    buildTest({ id: 'room', type: 'room', name: 'Sala São João' }),
    buildTest({ id: 'walk', type: 'coverage', name: 'São Paulo', carrierOrSsid: 'Café Guest' }),
  ];

  it.each<[string, HistoryFilter, string[]]>([
    ['a type', { type: 'room', query: '' }, ['room']],
    [
      'a name, whatever its case, accents and spacing',
      { type: null, query: ' SAO  joao ' },
      ['room'],
    ],
    ['a network name', { type: null, query: 'cafe' }, ['walk']],
    ['a default title', { type: null, query: 'speed' }, ['speed']],
    ['a type and a name together', { type: 'coverage', query: 'sao' }, ['walk']],
    ['every test for a blank query', { type: null, query: ' ' }, ['speed', 'room', 'walk']],
  ])('matches %s', (_, filter, expectedIds) => {
    expect(filterTests(tests, filter).map((test) => test.id)).toEqual(expectedIds);
  });
});

describe('groupTestsByDay', () => {
  it('starts a group at local midnight', () => {
    const midnightMs = new Date(2026, 5, 15).getTime();
    const tests = [midnightMs + 1, midnightMs, midnightMs - 1].map((startedAt) =>
      buildTest({ startedAt }),
    );
    expect(groupTestsByDay(tests)).toMatchObject([
      { kind: 'day', dayStartMs: midnightMs },
      { isFirstOfDay: true, isLastOfDay: false },
      { isFirstOfDay: false, isLastOfDay: true },
      { kind: 'day', dayStartMs: new Date(2026, 5, 14).getTime() },
      { isFirstOfDay: true, isLastOfDay: true },
    ]);
  });
});
