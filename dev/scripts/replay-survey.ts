// Records traces through the app's own stores, and prints its analysis as one line of JSON.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { replayTraces, REQUEST_FACTORIES, type TraceSurveyType } from '../replay/replay-report';
import { parseTrace, type Trace } from '../replay/trace';

const SURVEY_TYPES = Object.keys(REQUEST_FACTORIES) as TraceSurveyType[];
const USAGE = `Usage: npm run --silent replay:survey -- --type ${SURVEY_TYPES.join('|')} TRACE.csv [TRACE.csv ...]`;

function readTrace(path: string): Trace {
  try {
    return parseTrace(readFileSync(path, 'utf8'));
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`);
  }
}

async function printReport(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    options: { type: { type: 'string' } },
    allowPositionals: true,
  });
  const type = SURVEY_TYPES.find((surveyType) => surveyType === values.type);
  if (type === undefined || paths.length === 0) throw new Error(USAGE);
  console.log(JSON.stringify(await replayTraces(type, paths.map(readTrace))));
}

printReport().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
