import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'

import type { Identity } from '../../../core/identities/identity'
import { PRESET_BROWSERS, PRESET_SYSTEMS, PRESETS } from '../../../core/identities/presets'
import { createThemedStyles } from '../../hooks/useTheme'
import { BORDER_RADIUS, MAX_COLUMN_WIDTH, MAX_FONT_SCALE, SPACING } from '../../theme'
import { PressableOpacity } from '../buttons/PressableOpacity'
import { Icon } from '../icons/Icon'
import { getIdentityIcon } from '../icons/identityIcon'
import { Text } from '../texts/Text'

import { SelectionMark } from './SelectionMark'

const TILE_GAP = 4
const MIN_TILE_WIDTH = 52

interface PresetGridProps {
  selectedId: string
  onSelect(identityId: string): void
}

/** The presets as in the popup: a row for each browser and a column for each system. Large text wraps the rows. */
export function PresetGrid({ selectedId, onSelect }: PresetGridProps): ReactElement {
  const styles = useStyles()
  const { width, fontScale } = useWindowDimensions()
  const rowWidth = Math.min(width, MAX_COLUMN_WIDTH) - 2 * SPACING.gutter + TILE_GAP
  const minCellWidth = MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) + TILE_GAP
  const columnCount = Math.min(PRESET_SYSTEMS.length, Math.floor(rowWidth / minCellWidth))
  return (
    <View style={styles.grid}>
      {PRESET_BROWSERS.map(({ browser, name }) => (
        <View key={browser} style={styles.browser}>
          <Text variant="label">{name}</Text>
          <View style={styles.row}>
            {PRESETS.filter(preset => preset.browser === browser).map(preset => (
              <View key={preset.id} style={[styles.cell, { minWidth: `${Math.floor(100 / columnCount)}%` }]}>
                <PresetTile preset={preset} isSelected={preset.id === selectedId} onPress={() => onSelect(preset.id)} />
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  )
}

interface PresetTileProps {
  preset: Identity
  isSelected: boolean
  onPress(): void
}

function PresetTile({ preset, isSelected, onPress }: PresetTileProps): ReactElement {
  const styles = useStyles()
  return (
    <PressableOpacity
      role="radio"
      aria-label={preset.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}>
      <Icon name={getIdentityIcon(preset)} color={isSelected ? 'onPrimary' : 'primary'} size={22} />
      <Text variant="tile" color={isSelected ? 'onPrimary' : 'text'}>
        {PRESET_SYSTEMS.find(({ os }) => os === preset.os)?.name}
      </Text>
      {isSelected && <SelectionMark style={styles.mark} />}
    </PressableOpacity>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
  browser: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -TILE_GAP / 2 },
  cell: { padding: TILE_GAP / 2 },
  tile: {
    gap: 2,
    paddingHorizontal: 1,
    paddingVertical: SPACING.sm,
    borderRadius: BORDER_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
  mark: { position: 'absolute', top: -8, right: -4 },
}))
