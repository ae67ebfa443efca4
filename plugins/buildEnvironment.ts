export const APPLE_PLATFORMS = ['ios', 'mac'] as const

export interface BuildEnvironment {
  isMacCatalyst: boolean
  /** Undefined leaves the project unsigned, which is enough for the Simulator. */
  teamId: string | undefined
  buildNumber: string
  bundleId: string
  extensionBundleId: string
  appGroup: string
  cloudContainer: string
}

type Variables = Partial<Record<string, string>>

const DEFAULT_BUNDLE_ID = 'com.example.siteguise'

const VARIABLE_FORMATS = {
  SITEGUISE_BUNDLE_ID: {
    pattern: /^[a-z][a-z\d-]*(\.[a-z\d-]+)+$/i,
    description: `a reverse-DNS name of ASCII letters, digits, hyphens and dots, such as ${DEFAULT_BUNDLE_ID}`,
  },
  SITEGUISE_TEAM_ID: { pattern: /^[a-z\d]{10}$/i, description: 'an Apple Developer team id of 10 letters and digits' },
  SITEGUISE_BUILD_NUMBER: { pattern: /^\d+(\.\d+){0,2}$/, description: 'one to three integers separated by dots' },
  SITEGUISE_PLATFORM: {
    pattern: new RegExp(`^(${APPLE_PLATFORMS.join('|')})$`),
    description: APPLE_PLATFORMS.join(' or '),
  },
}

function readVariable(variables: Variables, name: keyof typeof VARIABLE_FORMATS): string | undefined {
  const value = variables[name]?.trim()
  if (!value) return undefined
  const { pattern, description } = VARIABLE_FORMATS[name]
  if (!pattern.test(value)) throw new Error(`${name} must be ${description}; received ${JSON.stringify(value)}`)
  return value
}

/** Derives every identifier from one bundle id, because targets that disagree on one fail without an error. */
export function readBuildEnvironment(variables: Variables): BuildEnvironment {
  const teamId = readVariable(variables, 'SITEGUISE_TEAM_ID')?.toUpperCase()
  const bundleId = readVariable(variables, 'SITEGUISE_BUNDLE_ID') ?? DEFAULT_BUNDLE_ID
  // Xcode would register an iCloud container for the default id with the team, and containers cannot be deleted.
  if (teamId && bundleId === DEFAULT_BUNDLE_ID) {
    throw new Error(`SITEGUISE_BUNDLE_ID must be set to a bundle id of team ${teamId} when SITEGUISE_TEAM_ID is set`)
  }

  return {
    isMacCatalyst: readVariable(variables, 'SITEGUISE_PLATFORM') === 'mac',
    teamId,
    buildNumber: readVariable(variables, 'SITEGUISE_BUILD_NUMBER') ?? '1',
    bundleId,
    extensionBundleId: `${bundleId}.extension`,
    appGroup: `group.${bundleId}`,
    cloudContainer: `iCloud.${bundleId}`,
  }
}
