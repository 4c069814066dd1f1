import getopts from 'getopts';

const PROGRAM_PATTERN = /(^|[\\/>$#%])iperf3?(\.exe)?$/i;
const CLIENT_FLAG_PATTERN = /^-(\w*c|-client)$/;
const COMMAND_END_PATTERN = /^([;&|#]|\d?>)/;
const SINGLE_DASH_LONG_FLAG_PATTERN =
  /(^|\s)-(?=(client|port|udp|reverse|bitrate|bandwidth|time|parallel|bidir)([\s=]|$))/g;

/** getopts reads a digit after a flag as its value, which would lose the rest of `-R4c`. */
const COMBINED_DIGIT_FLAG_PATTERN = /(\s-[uRNVJZ]+)(?=[46])/g;

const LONG_FLAG_NAMES = {
  c: 'client',
  p: 'port',
  u: 'udp',
  R: 'reverse',
  b: ['bitrate', 'bandwidth'],
  t: 'time',
  P: 'parallel',
  l: 'length',
};

/** Listed so that the value in `-Ccubic` is not read as more flags. */
const OTHER_FLAGS_WITH_VALUE = [...'fiknwABCFILMOSTX'];

/** The flags of one iperf3 client invocation. A value is as typed, or null without its flag. */
export type Iperf3Command = {
  client: string;
  port: string | null;
  isUdp: boolean;
  isReverse: boolean;
  bitrate: string | null;
  time: string | null;
  parallel: string | null;
  length: string | null;
  /** Such as `-w` and `--bidir`. */
  otherFlags: string[];
};

function splitWords(text: string): string[] {
  // Flags are case-sensitive (-P is the stream count), unless all text is in capitals.
  const casedText = text === text.toUpperCase() ? text.toLowerCase().replace(/ -r\b/, ' -R') : text;
  return casedText
    .replace(SINGLE_DASH_LONG_FLAG_PATTERN, '$1--')
    .replace(COMBINED_DIGIT_FLAG_PATTERN, '$1 -')
    .replace(/[;&|]+/g, ' $& ')
    .split(/\s+/)
    .filter((word) => word !== '\\');
}

/** Returns the arguments of each invocation, without a prompt before it or a pipe after it. */
function listInvocations(words: string[]): string[][] {
  const programIndexes = words.flatMap((word, index) =>
    PROGRAM_PATTERN.test(word) && !CLIENT_FLAG_PATTERN.test(words[index - 1] ?? '') ? index : [],
  );
  if (programIndexes.length === 0) return [words];

  return programIndexes.map((programIndex, index) => {
    const nextWords = words.slice(programIndex + 1, programIndexes[index + 1]);
    const endIndex = nextWords.findIndex((word) => COMMAND_END_PATTERN.test(word));
    return endIndex < 0 ? nextWords : nextWords.slice(0, endIndex);
  });
}

function parseInvocation(words: string[]): Iperf3Command | null {
  const unknownFlags: string[] = [];
  const flags: Record<string, unknown> = getopts(words, {
    alias: LONG_FLAG_NAMES,
    boolean: ['u', 'R'],
    string: ['c', 'p', 'b', 't', 'P', 'l', ...OTHER_FLAGS_WITH_VALUE],
    unknown: (name) => {
      // getopts reports --no-delay as `delay`.
      const longFlag = words.includes(`--no-${name}`) ? `--no-${name}` : `--${name}`;
      unknownFlags.push(name.length === 1 ? `-${name}` : longFlag);
      return false;
    },
  });

  /** The last value of a repeated flag applies. */
  function getValue(name: string): string | null {
    return String([flags[name]].flat().at(-1)).replace(/^=/, '') || null;
  }

  const client = getValue('c');
  if (client === null) return null;
  const otherNames = OTHER_FLAGS_WITH_VALUE.filter((name) => getValue(name) !== null);
  return {
    client,
    port: getValue('p'),
    isUdp: Boolean(flags.u),
    isReverse: Boolean(flags.R),
    bitrate: getValue('b'),
    time: getValue('t'),
    parallel: getValue('P'),
    length: getValue('l'),
    otherFlags: [...otherNames.map((name) => `-${name}`), ...unknownFlags],
  };
}

/** Returns every invocation with `-c` in `text`, which has passed `normalizePastedText`. */
export function parseIperf3Commands(text: string): Iperf3Command[] {
  const words = splitWords(text);
  if (words.length < 2) return [];
  return listInvocations(words).flatMap((invocation) => parseInvocation(invocation) ?? []);
}
