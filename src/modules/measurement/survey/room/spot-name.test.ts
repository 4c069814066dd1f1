import { buildRoomSummary, buildTest } from '@dev/sample-data/record-builders';

import { listRecentSpotNames, spotFormSchema } from './spot-name';

function buildRoomTests(spotNames: string[]) {
  return spotNames.map((spotName) =>
    buildTest({ type: 'room', roomSummary: buildRoomSummary({ spotName }) }),
  );
}

describe('spotFormSchema', () => {
  it('removes stray white space', () => {
    expect(spotFormSchema.parse({ spotName: '  Living \n room ' })).toEqual({
      spotName: 'Living room',
    });
  });

  it('names the limit for a name of 81 characters', () => {
    const { error } = spotFormSchema.safeParse({ spotName: 'a'.repeat(81) });
    expect(error?.issues).toMatchObject([{ message: 'Use 80 characters or fewer.' }]);
  });
});

describe('listRecentSpotNames', () => {
  it('lists each spot once, in its latest spelling', () => {
    const tests = [buildTest(), ...buildRoomTests(['Café', 'Desk', 'cafe'])];
    expect(listRecentSpotNames(tests)).toEqual(['Café', 'Desk']);
  });

  it('lists at most six names', () => {
    expect(listRecentSpotNames(buildRoomTests([...'abcdefg']))).toEqual([...'abcdef']);
  });
});
