import { common } from './common'
import { ruleEditor } from './ruleEditor'
import { rules } from './rules'

export const en = { common, ruleEditor, rules }
