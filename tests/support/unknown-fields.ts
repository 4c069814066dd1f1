/** Returns a copy of `record` in which every object, at any depth, has an `unknownField`. */
export function addUnknownFields<Value>(record: Value): Value {
  return JSON.parse(JSON.stringify(record), (_key, value) => {
    const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
    return isObject ? { ...value, unknownField: 'value' } : value;
  });
}
