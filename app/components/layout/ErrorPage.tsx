import { hide as hideSplashScreen } from 'expo-splash-screen'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { PRODUCT_NAME } from '../../../core/strings'
import { createThemedStyles } from '../../hooks/useTheme'
import { SPACING } from '../../theme'
import { Button } from '../buttons/Button'
import { IconCircle } from '../icons/IconCircle'
import { CodeBlock } from '../texts/CodeBlock'
import { HeaderTitle } from '../texts/HeaderTitle'
import { Heading } from '../texts/Heading'
import { Text } from '../texts/Text'

import { ScreenContainer } from './ScreenContainer'

interface ErrorPageProps {
  title: string
  message: string
  /** Technical text for a bug report. */
  detail?: string
  onRetry?(): void
}

/** Fills the window in place of the navigator. */
export function ErrorPage({ title, message, detail, onRetry }: ErrorPageProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  useEffect(() => {
    hideSplashScreen()
  }, [])

  return (
    <>
      <View style={[styles.header, { paddingTop: insets.top + SPACING.lg }]}>
        <HeaderTitle title={PRODUCT_NAME} />
      </View>
      <ScreenContainer style={styles.content}>
        <View role="alert" style={styles.summary}>
          <IconCircle name="error" tone="error" size="large" />
          <Heading isCentered>{title}</Heading>
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        </View>
        {!!detail && <CodeBlock text={detail} />}
        {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
      </ScreenContainer>
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingBottom: SPACING.lg, backgroundColor: colors.header },
  content: { justifyContent: 'center', gap: SPACING.xl, maxWidth: 440, padding: SPACING.xl },
  summary: { alignItems: 'center', gap: SPACING.md },
}))
