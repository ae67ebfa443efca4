import { MAX_NAME_LENGTH } from './identity'

/** Two identity names with equal keys are duplicates. */
export function getNameKey(name: string): string {
  return name.toLowerCase()
}

/** Returns `name`, or `name (2)`, `name (3)` and so on, truncated to `MAX_NAME_LENGTH` code points. */
export function createUniqueName(name: string, usedNameKeys: ReadonlySet<string>): string {
  let candidate = name
  for (let number = 2; usedNameKeys.has(getNameKey(candidate)); number++) {
    const suffix = ` (${number})`
    candidate = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix
  }
  return candidate
}
