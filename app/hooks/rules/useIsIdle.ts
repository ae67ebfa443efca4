import { useEffect, useState } from 'react'

const IDLE_DELAY_MS = 800

/** True once `text` has stopped changing. Incomplete input is usually invalid, so its error waits for this. */
export function useIsIdle(text: string): boolean {
  const [idleText, setIdleText] = useState(text)
  useEffect(() => {
    const timeoutId = setTimeout(() => setIdleText(text), IDLE_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [text])
  return idleText === text
}
