import type { BrowserApi, ScriptRegistration } from '../../browserApi'

/** The other fields are constant for an id. The browser may reorder `matches`. */
function isSameRegistration(installed: ScriptRegistration, expected: ScriptRegistration): boolean {
  const installedMatches = new Set(installed.matches)
  return (
    installed.js?.join() === expected.js?.join() &&
    installedMatches.size === expected.matches?.length &&
    expected.matches.every(matchPattern => installedMatches.has(matchPattern))
  )
}

/** Sends the browser the difference between its registrations and `registrations`. */
export async function installRegistrations(
  scripting: BrowserApi['scripting'],
  registrations: readonly ScriptRegistration[],
): Promise<void> {
  const obsoleteById = new Map((await scripting.getRegisteredContentScripts()).map(script => [script.id, script]))
  const added: ScriptRegistration[] = []
  const changed: ScriptRegistration[] = []
  for (const registration of registrations) {
    const installed = obsoleteById.get(registration.id)
    obsoleteById.delete(registration.id)
    if (!installed) added.push(registration)
    else if (!isSameRegistration(installed, registration)) changed.push(registration)
  }

  if (added.length > 0) await scripting.registerContentScripts(added)
  if (changed.length > 0) await scripting.updateContentScripts(changed)
  if (obsoleteById.size > 0) await scripting.unregisterContentScripts({ ids: [...obsoleteById.keys()] })
}
