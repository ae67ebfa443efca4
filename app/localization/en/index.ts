import { common } from './common'
import { errors } from './errors'
import { home } from './home'
import { identities } from './identities'
import { identityEditor } from './identityEditor'
import { onboarding } from './onboarding'
import { ruleEditor } from './ruleEditor'
import { rules } from './rules'
import { settings } from './settings'
import { sync } from './sync'

export const en = { common, errors, home, identities, identityEditor, onboarding, ruleEditor, rules, settings, sync }
