import { useTheme } from 'styled-components/native';

import { CATEGORY_ICONS } from '../../config/categoryIcons';
import type { Category } from '../../domain/enums';
import { IconTile } from '../ui/IconTile';

export function CategoryTile({ category, size = 44 }: { category: Category; size?: number }) {
  const { categoryColors } = useTheme();
  return <IconTile name={CATEGORY_ICONS[category]} tint={categoryColors[category]} size={size} />;
}
