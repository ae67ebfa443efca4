import path from 'node:path'

import fc from 'fast-check'

import { createPolicy } from '../../../core/rules/policy'
import { compileRegistrations } from '../../../extension/background/page/compileRegistrations'
import { generateRecordFiles } from '../../../extension/content/contentFiles'
import { PROPERTY_SEED } from '../../support/records'
import { createRuleArbitraries, CUSTOM_IDENTITIES } from '../../support/ruleArbitraries'

import { listCaptures } from './swiftSources'

/** Returns the files that manifest.json and its popup page name. */
export function listManifestPaths(readResource: (resourcePath: string) => string) {
  const manifestJson = readResource('manifest.json')
  const popupPath: string = JSON.parse(manifestJson).action.default_popup
  const popupReferences = listCaptures(readResource(popupPath), /(?:src|href)="([^"#]+)"/g)
  return [
    ...listCaptures(manifestJson, /"([\w/.-]+\.[a-z]+)"/g),
    ...popupReferences.map(reference => path.join(path.dirname(popupPath), reference)),
  ]
}

/** Returns every marker and symbol file, and the files that the registrations of sampled rule lists name. */
export function listRegistrationPaths() {
  const { rules, defaultIdentityId } = createRuleArbitraries(['site.test', 'www.site.test'], host => `http://${host}`)
  const registrations = fc
    .sample(fc.tuple(rules, defaultIdentityId), { seed: PROPERTY_SEED, numRuns: 50 })
    .map(([ruleList, identityId]) => createPolicy(ruleList, CUSTOM_IDENTITIES, identityId))
    .flatMap(policy => compileRegistrations(policy).registrations)
  return [...new Set([...generateRecordFiles().keys(), ...registrations.flatMap(({ js = [] }) => js)])]
}
