import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { MatchType } from '../../../core/rules/rule'
import { type ColorPair, TONES } from '../../theme'

import { Badge } from './Badge'

const BADGE_COLORS: Record<MatchType, ColorPair> = {
  domain: TONES.info,
  prefix: TONES.success,
  regex: { color: 'regex', fill: 'regexTint' },
}

export function MatchTypeBadge({ matchType }: { matchType: MatchType }): ReactElement {
  const { t } = useTranslation()
  return <Badge label={t(`common.matchTypes.${matchType}`)} {...BADGE_COLORS[matchType]} />
}
