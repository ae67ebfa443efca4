import { readdirSync, statSync } from 'node:fs'
import path from 'node:path'

/** Returns the path of every file under `directory`, relative to it. */
export function listFiles(directory: string) {
  const entries = readdirSync(directory, { recursive: true, encoding: 'utf8' })
  return entries.filter(entry => statSync(path.join(directory, entry)).isFile()).sort()
}
