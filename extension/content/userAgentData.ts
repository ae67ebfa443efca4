import type { Brand, ClientHints } from '../../core/identities/clientHints'

/** Implements the `NavigatorUAData` interface. */
export function createUserAgentData({ lowEntropy, highEntropy }: ClientHints): object {
  const brands = Object.freeze(structuredClone(lowEntropy.brands))
  return Object.create({
    [Symbol.toStringTag]: 'NavigatorUAData',
    get brands(): readonly Brand[] {
      return brands
    },
    get mobile(): boolean {
      return lowEntropy.mobile
    },
    get platform(): string {
      return lowEntropy.platform
    },
    async getHighEntropyValues(hints: Iterable<string>): Promise<object> {
      const hintNames = [...hints]
      const requestedEntries = Object.entries(highEntropy).filter(([name]) => hintNames.includes(name))
      return structuredClone({ ...lowEntropy, ...Object.fromEntries(requestedEntries) })
    },
    toJSON: (): object => structuredClone(lowEntropy),
  })
}
