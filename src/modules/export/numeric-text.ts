const DATE_WORD_PATTERN =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(tember|t)?|oct(ober)?|nov(ember)?|dec(ember)?|[ap]m/gi;
const NUMERIC_TEXT_PATTERN = /^(?=.*\d)[\d\s.,:/()%$€£¥-]+(e[+-]?\d+)?$/i;

/** A spreadsheet shows an integer of up to 11 digits unchanged. */
const PLAIN_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;

/** Prefixes an apostrophe if a spreadsheet would convert `text` to a date, a time or a number. */
export function escapeNumericText(text: string): string {
  const isNumeric = NUMERIC_TEXT_PATTERN.test(text.replace(DATE_WORD_PATTERN, ''));
  return isNumeric && !PLAIN_INTEGER_PATTERN.test(text) ? `'${text}` : text;
}
