/** Whether every field of `first` is identical in `second`. */
export function hasEqualFields<Item extends object>(first: Item, second: Item): boolean {
  return first === second || (Object.keys(first) as (keyof Item)[]).every(key => first[key] === second[key])
}

/** Returns `previous` when `next` has the same elements, so that callers can detect a change by identity. */
export function reuseEqualArray<Item>(previous: readonly Item[], next: readonly Item[]): readonly Item[] {
  return previous.length === next.length && previous.every((item, index) => item === next[index]) ? previous : next
}
