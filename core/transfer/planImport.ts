import * as v from 'valibot'

import { createSuccess } from '../createResult'
import type { EditContext } from '../edits/drafts'
import type { Result } from '../result'
import type { RecordSet } from '../storage/mergeRecords'

import { createIdentityImporter } from './identityImporter'
import { parseImportFile } from './importFile'
import { createRuleImporter, sortRuleEntries } from './ruleImporter'

export interface ImportOptions extends EditContext {
  /** Receives the completed fraction, between 0 and 1, each time a long import yields to the event loop. */
  onProgress?: (fraction: number) => void
}

export interface SkipReason {
  /** Shown to the user. */
  message: string
  count: number
  /** The pattern, name or position in the file of the first few entries. */
  examples: string[]
}

export interface ImportSummary {
  importedRuleCount: number
  importedIdentityCount: number
  /** Rules and identities. */
  skippedCount: number
  /** Most frequent first. */
  skipReasons: SkipReason[]
}

export interface ImportPlan {
  /** The records to add. An import never changes an existing record. */
  records: RecordSet
  summary: ImportSummary
}

interface IndexedEntry {
  entry: unknown
  index: number
}

const ENTRIES_PER_TASK = 500
const MAX_EXAMPLE_COUNT = 3
const MAX_EXAMPLE_LENGTH = 60

const LabelSchema = v.fallback(v.pipe(v.string(), v.trim()), '')
const LabelledEntrySchema = v.fallback(v.object({ pattern: LabelSchema, name: LabelSchema }), { pattern: '', name: '' })

/** Computes what importing `content` adds to `current`, which must include tombstones. Writes nothing. */
export async function planImport(
  content: string,
  current: RecordSet,
  options: ImportOptions,
): Promise<Result<ImportPlan>> {
  const file = parseImportFile(content)
  if (!file.ok) return file
  const entryCount = file.value.identities.length + file.value.rules.length
  const reasonsByMessage = new Map<string, SkipReason>()
  let processedCount = 0

  function recordSkip(message: string, indexedEntry: IndexedEntry): void {
    const reason = reasonsByMessage.get(message) ?? { message, count: 0, examples: [] }
    reasonsByMessage.set(message, reason)
    if (++reason.count <= MAX_EXAMPLE_COUNT) reason.examples.push(describeEntry(indexedEntry))
  }

  async function importEntries<Item>(
    indexedEntries: readonly IndexedEntry[],
    importEntry: (entry: unknown) => Result<Item>,
  ): Promise<Item[]> {
    const records: Item[] = []
    for (const indexedEntry of indexedEntries) {
      const record = importEntry(indexedEntry.entry)
      if (record.ok) records.push(record.value)
      else recordSkip(record.error.message, indexedEntry)
      if (++processedCount % ENTRIES_PER_TASK === 0) {
        options.onProgress?.(processedCount / entryCount)
        await new Promise(resolve => setTimeout(resolve, 0))
      }
    }
    return records
  }

  const identityImporter = createIdentityImporter(current.identities, options)
  const identities = await importEntries(indexEntries(file.value.identities), identityImporter.importEntry)
  const importRule = createRuleImporter(current.rules, identityImporter.resolveId, options)
  const rules = await importEntries(sortRuleEntries(indexEntries(file.value.rules)), importRule)

  return createSuccess({
    records: { rules, identities },
    summary: {
      importedRuleCount: rules.length,
      importedIdentityCount: identities.length,
      skippedCount: entryCount - rules.length - identities.length,
      skipReasons: [...reasonsByMessage.values()].sort((first, second) => second.count - first.count),
    },
  })
}

function indexEntries(entries: readonly unknown[]): IndexedEntry[] {
  return entries.map((entry, index) => ({ entry, index }))
}

function describeEntry({ entry, index }: IndexedEntry): string {
  const { pattern, name } = v.parse(LabelledEntrySchema, entry)
  const label = pattern || name || `Entry ${index + 1}`
  return label.length > MAX_EXAMPLE_LENGTH ? `${label.slice(0, MAX_EXAMPLE_LENGTH)}…` : label
}
