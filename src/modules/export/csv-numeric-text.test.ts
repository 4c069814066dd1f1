import { escapeNumericText } from './csv';

describe('escapeNumericText', () => {
  it.each(['1/2', '3-4', '9.1.27', 'May 5', '5 September'])('escapes the date %j', (text) => {
    expect(escapeNumericText(text)).toBe(`'${text}`);
  });

  it.each(['10:30', '9am', '2027-01-09 10:30 PM'])('escapes the time %j', (text) => {
    expect(escapeNumericText(text)).toBe(`'${text}`);
  });

  it.each(['2.10', '-1,5', '007', '1E5', '50%', '$5', '(12)', '123456789012'])(
    'escapes the number %j',
    (text) => {
      expect(escapeNumericText(text)).toBe(`'${text}`);
    },
  );

  it.each(['101', 'May', 'Market 5', '5G', '2.4 GHz', 'E5'])('leaves %j unchanged', (text) => {
    expect(escapeNumericText(text)).toBe(text);
  });
});
