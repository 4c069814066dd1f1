// Derives its cases from the zod schema, so it fails when the schema and the rules drift apart.
import { readFileSync } from 'node:fs';

import type { RulesTestContext, RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { z } from 'zod';

import { TEST_TYPES } from '@/modules/model/test-record';
import { cloudSummarySchema } from '@/modules/sync/cloud-format';
import { buildTest } from '@dev/sample-data/record-builders';
import { buildSummaryDocument, createRulesEnvironment } from '@tests/support/rules-environment';

type Fields = Record<string, unknown>;
type SchemaField = { path: string[]; schema: z.ZodType };

const USER_ID = crypto.randomUUID();
const OVERSIZED_TEXT = 'x'.repeat(301);
/** `undefined` removes the field. */
const COMMON_CANDIDATE_VALUES = [undefined, null, 'text', 1.5];
/** The rules compare these with the document's path instead. */
const PATH_FIELDS = ['id', 'userId'];

function listFields(objectSchema: z.ZodObject, parentPath: string[] = []): SchemaField[] {
  return Object.entries(objectSchema.shape).flatMap(([key, fieldSchema]) => {
    const schema = fieldSchema instanceof z.ZodNullable ? fieldSchema.unwrap() : fieldSchema;
    const path = [...parentPath, key];
    return [{ path, schema }, ...(schema instanceof z.ZodObject ? listFields(schema, path) : [])];
  });
}

function getField(document: Fields, path: string[]) {
  return path.reduce<unknown>((value, key) => (value as Fields | null)?.[key], document);
}

function replaceField(document: Fields, [key, ...childPath]: string[], value: unknown): Fields {
  const { [key!]: child, ...otherFields } = document;
  const newChild = childPath.length === 0 ? value : replaceField(child as Fields, childPath, value);
  return newChild === undefined ? otherFields : { ...otherFields, [key!]: newChild };
}

/** A valid document with a new ID, of a test type that has the field. */
function buildDocumentWithField({ path, schema }: SchemaField): Fields {
  const objectPath = schema instanceof z.ZodObject ? path : path.slice(0, -1);
  return TEST_TYPES.map((type) =>
    buildSummaryDocument(USER_ID, buildTest({ id: crypto.randomUUID(), type })),
  ).find((document) => getField(document, objectPath))!;
}

function listCandidateValues({ schema }: SchemaField): unknown[] {
  if (schema instanceof z.ZodEnum) return [...COMMON_CANDIDATE_VALUES, ...schema.options];
  if (!(schema instanceof z.ZodNumber)) return COMMON_CANDIDATE_VALUES;

  const bounds = [schema.minValue, schema.maxValue].filter(Number.isFinite) as number[];
  return [...COMMON_CANDIDATE_VALUES, ...bounds.flatMap((bound) => [bound - 1, bound, bound + 1])];
}

const FIELDS = listFields(cloudSummarySchema)
  .map((field) => ({ ...field, name: field.path.join('.') }))
  .filter(({ name }) => !PATH_FIELDS.includes(name));

let environment: RulesTestEnvironment;
let database: ReturnType<RulesTestContext['firestore']>;

function isAllowedByRules(document: Fields) {
  return database
    .doc(`users/${USER_ID}/tests/${document.id}`)
    .set(document)
    .then(
      () => true,
      (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
    );
}

beforeAll(async () => {
  environment = await createRulesEnvironment();
  database = environment.authenticatedContext(USER_ID).firestore();
});

afterAll(() => environment.cleanup());

describe('the rules', () => {
  it.each(FIELDS)('accept the same values as the schema for $name', async (field) => {
    for (const value of listCandidateValues(field)) {
      const document = replaceField(buildDocumentWithField(field), field.path, value);
      const isValid = cloudSummarySchema.safeParse(document).success;
      expect({ value, isValid: await isAllowedByRules(document) }).toEqual({ value, isValid });
    }
  });

  it.each(FIELDS.filter(({ schema }) => schema instanceof z.ZodObject))(
    'refuse an unknown key in $name',
    async (field) => {
      const document = replaceField(buildDocumentWithField(field), [...field.path, 'plan'], 'paid');
      expect(await isAllowedByRules(document)).toBe(false);
    },
  );

  it.each(FIELDS.filter(({ schema }) => schema instanceof z.ZodString))(
    'refuse oversized text in $name',
    async (field) => {
      const document = replaceField(buildDocumentWithField(field), field.path, OVERSIZED_TEXT);
      expect(await isAllowedByRules(document)).toBe(false);
    },
  );

  it('list no key or enum value that the schema lacks', () => {
    const rules = readFileSync('firestore.rules', 'utf8');
    const listedNames = rules.match(/(?<=\[[^\]]*')\w+(?=')/g)!;
    const schemaNames = listFields(cloudSummarySchema).flatMap(({ path, schema }) =>
      schema instanceof z.ZodEnum ? [...path, ...schema.options] : path,
    );
    expect(listedNames.filter((name) => !schemaNames.includes(name))).toEqual([
      'events',
      'serverUpdatedAt',
    ]);
  });
});
