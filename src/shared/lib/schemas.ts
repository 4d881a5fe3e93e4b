import * as v from '@badrap/valita';

export const nonNegativeIntegerSchema = v
  .number()
  .assert(value => Number.isInteger(value) && value >= 0);

export function createEnumSchema<const Value extends string | number>(
  values: readonly Value[],
): v.Type<Value> {
  return v.union(...values.map(value => v.literal(value)));
}
