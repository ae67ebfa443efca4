import { setStringAsync } from 'expo-clipboard'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAnnouncement } from '../../hooks/useAnnouncement'
import { Notice } from '../notices/Notice'

import { Button } from './Button'

/** Reports the result in place, because a toast would appear behind an open sheet. */
export function CopyButton({ text }: { text: string }): ReactElement {
  const { t } = useTranslation()
  const [status, setStatus] = useState<'idle' | 'copied' | 'failed'>('idle')
  const isCopied = status === 'copied'
  useAnnouncement(isCopied ? t('identities.copied') : null)

  async function copyText(): Promise<void> {
    const isWritten = await setStringAsync(text).catch(() => false)
    setStatus(isWritten ? 'copied' : 'failed')
  }

  return (
    <>
      {status === 'failed' && <Notice tone="error" title={t('identities.copyFailed')} />}
      <Button
        icon={isCopied ? 'check' : 'content-copy'}
        label={t(isCopied ? 'identities.copied' : 'identities.copy')}
        onPress={copyText}
      />
    </>
  )
}
