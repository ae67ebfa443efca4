import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '../../theme'

import { IconButton, type IconButtonProps } from './IconButton'

export function HeaderButton(props: Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'size'>): ReactElement {
  return <IconButton color="onHeader" size={26} style={styles.button} {...props} />
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.sm },
})
