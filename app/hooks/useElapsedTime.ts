import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'

import { DAY_MS } from '../../core/timestamps'

const MINUTE_MS = 60_000
const UPDATE_INTERVAL_MS = 15_000
const UNITS = [
  { name: 'day', durationMs: DAY_MS },
  { name: 'hour', durationMs: 60 * MINUTE_MS },
  { name: 'minute', durationMs: MINUTE_MS },
] as const

/** Returns text such as "5 minutes ago" and keeps it current. Returns null for a null `timestamp`. */
export function useElapsedTime(timestamp: string | null): string | null {
  const { t } = useTranslation()
  const [nowMs, setNowMs] = useState(Date.now)

  useEffect(() => {
    const updateTime = (): void => setNowMs(Date.now())
    const interval = setInterval(updateTime, UPDATE_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', updateTime)
    return () => {
      clearInterval(interval)
      subscription.remove()
    }
  }, [])

  if (timestamp === null) return null
  const elapsedMs = nowMs - Date.parse(timestamp)
  const unit = UNITS.find(({ durationMs }) => elapsedMs >= durationMs)
  if (!unit) return t('common.elapsed.now')
  return t(`common.elapsed.${unit.name}`, { count: Math.floor(elapsedMs / unit.durationMs) })
}
