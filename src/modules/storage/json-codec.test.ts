import { z } from 'zod';

import { parseJson, serializeJson, serializeJsonLines } from './json-codec';

describe('JSON codec', () => {
  it('escapes every character outside ASCII', () => {
    expect(serializeJson('ã客🏠')).toBe('"\\u00e3\\u5ba2\\ud83c\\udfe0"');
  });

  it('starts each record with a newline', () => {
    expect(serializeJsonLines([1, 'a\nb'])).toBe('\n1\n"a\\nb"');
  });

  it.each(['', '{"count":', '{"count":"1"}', 'null'])('parses %j to null', (text) => {
    expect(parseJson(text, z.object({ count: z.number() }))).toBeNull();
  });
});
