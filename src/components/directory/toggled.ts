/** The list with the value at its end, or without it. */
export function toggled<Value>(list: readonly Value[], value: Value, present: boolean): Value[] {
  const others = list.filter((each) => each !== value);
  return present ? [...others, value] : others;
}
