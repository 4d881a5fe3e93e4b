import * as v from 'valibot';

/** Returns null for invalid text. The cause is dropped, because it can quote a hash or a salt. */
export function parseStoredJson<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string,
): v.InferOutput<Schema> | null {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    return null;
  }
}

export const nonNegativeIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
