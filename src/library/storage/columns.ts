/** What more than one table's rows are checked against when read. */
import * as v from 'valibot';

export const KEY_AND_TEMPO_COLUMNS = {
  keyRoot: v.nullable(v.number()),
  keyMode: v.nullable(v.picklist(['major', 'minor'])),
  tempoBpm: v.nullable(v.number()),
};

export function jsonColumn<Value>(
  content: v.GenericSchema<unknown, Value>,
): v.GenericSchema<string, Value> {
  return v.pipe(v.string(), v.parseJson(), content);
}

export function checked<Value>(
  schema: v.GenericSchema<unknown, Value>,
  stored: unknown,
): Value {
  const result = v.safeParse(schema, stored, { abortEarly: true });
  if (!result.success) {
    throw new Error('The saved data is damaged.');
  }
  return result.output;
}
