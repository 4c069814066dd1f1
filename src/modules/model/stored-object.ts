import { z } from 'zod';

/**
 * An object schema that keeps unknown keys, so that fields from a later release survive a rewrite.
 * Its type omits the index signature of `z.looseObject`, which would accept misspelled fields.
 */
export function createStoredObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<Shape> {
  return z.looseObject(shape);
}
