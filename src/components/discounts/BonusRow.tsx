import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { getValidity } from '../../domain/discounts/bonusUsage';
import type { PartnerBonus } from '../../domain/discounts/partnerBonuses';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { selectToday } from '../../store/runtimeSlice';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BonusBadges } from './BonusBadges';
import { DiscountTile } from './DiscountTile';

export function BonusRow({
  bonus,
  onSelect,
}: {
  bonus: PartnerBonus;
  onSelect: (bonusId: string) => void;
}) {
  const { language } = useFormatters();
  const today = useAppSelector(selectToday);
  const details = [bonus.description[language], bonus.town].filter(Boolean).join(' · ');
  return (
    <Touchable onPress={() => onSelect(bonus.id)} style={styles.row} testID="discount-row">
      <DiscountTile bonus={bonus} isMuted={getValidity(bonus, today) === 'expired'} />
      <Column fill gap="xxs">
        <View>
          <Text variant="bodyStrong">{bonus.title}</Text>
          {details !== '' && (
            <Text variant="caption" color="textMuted" numberOfLines={3}>
              {details}
            </Text>
          )}
        </View>
        <BonusBadges bonus={bonus} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
});
