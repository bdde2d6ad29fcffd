import { View } from 'react-native';

import { radii, spacing } from '../../config/tokens';
import type { PartnerBonus } from '../../domain/discounts/partnerBonuses';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface DiscountTileProps {
  bonus: PartnerBonus;
  isLarge?: boolean;
  isMuted?: boolean;
}

/** The discount at a glance, or a tag icon when only the description states it. */
export function DiscountTile({
  bonus: { discountPercent, discountCents },
  isLarge,
  isMuted,
}: DiscountTileProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
  function getLabel(): string | undefined {
    if (discountPercent === 100) return t('discounts.free');
    if (discountPercent) return `−${discountPercent}\u00a0%`;
    return discountCents ? formatAmount(-discountCents) : undefined;
  }
  const label = getLabel();
  const color = isMuted ? 'textMuted' : 'primaryText';
  return (
    <View style={[styles.tile, isLarge && styles.large, isMuted && styles.muted]}>
      {label ? (
        <Text variant={isLarge ? 'figure' : 'action'} color={color}>
          {label}
        </Text>
      ) : (
        <Icon name="pricetag" size={isLarge ? 32 : 22} color={color} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    minWidth: 68,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.field,
    backgroundColor: colors.primarySoft,
  },
  large: { minWidth: 76, minHeight: 76, paddingHorizontal: spacing.sm, borderRadius: radii.button },
  muted: { backgroundColor: colors.field },
}));
