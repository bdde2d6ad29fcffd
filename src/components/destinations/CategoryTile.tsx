import { View } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { CATEGORY_ICONS } from '../../config/categoryIcons';
import { radii } from '../../config/tokens';
import type { Category } from '../../domain/enums';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

interface CategoryTileProps {
  category: Category;
  size?: number;
  /** Adds the check mark that visited pins have on the map. */
  isVisited?: boolean;
}

export function CategoryTile({ category, size = 44, isVisited }: CategoryTileProps) {
  const { categoryColors } = useTheme();
  const styles = useStyles();
  const tile = (
    <IconTile name={CATEGORY_ICONS[category]} tint={categoryColors[category]} size={size} />
  );
  if (!isVisited) return tile;
  return (
    <View>
      {tile}
      <View style={styles.badge}>
        <Icon name="checkmark-circle" size={18} color="success" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -5,
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
