import { writeFile } from 'node:fs/promises'

import compatData from '@mdn/browser-compat-data'

import storedVersions from '../core/identities/browserVersions.json'

type BrowserName = keyof typeof storedVersions

/** Returns the newest of `storedVersion` and the stable `releases`, so that old compat data lowers no version. */
export function selectNewestVersion(storedVersion: string, releases: Record<string, { status: string }>): string {
  return Object.keys(releases)
    .filter(version => releases[version]?.status === 'current')
    .reduce(
      (newest, version) => (version.localeCompare(newest, 'en', { numeric: true }) > 0 ? version : newest),
      storedVersion,
    )
}

async function updatePresets(): Promise<void> {
  const versions = { ...storedVersions }
  console.log(`@mdn/browser-compat-data ${compatData.__meta.version}`)
  for (const browser of Object.keys(versions) as BrowserName[]) {
    const storedVersion = storedVersions[browser]
    const version = selectNewestVersion(storedVersion, compatData.browsers[browser].releases)
    console.log(`${browser}: ${storedVersion} ${version === storedVersion ? '(unchanged)' : `-> ${version}`}`)
    versions[browser] = version
  }
  await writeFile(require.resolve('../core/identities/browserVersions.json'), `${JSON.stringify(versions, null, 2)}\n`)
}

if (require.main === module) void updatePresets()
