import { View } from 'react-native';

import { radii, sizes } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useProGate } from '../../hooks/useProGate';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { LockIcon } from '../ui/LockIcon';
import { Text } from '../ui/Text';

/** Opens the Pro screen; renders nothing with Pro. */
export function ProPromotionCard({ title, message }: { title?: string; message?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLocked, runWithPro } = useProGate();
  if (!isLocked) return null;
  return (
    <Card onPress={() => runWithPro()} style={styles.card} testID="pro-promotion">
      <View style={styles.tile}>
        <Icon name="sparkles" color="onAccent" />
      </View>
      <Column fill gap="xxs">
        <Text variant="subheading" color="onHero">
          {title ?? t('pro.title')}
        </Text>
        <Text variant="caption" color="onHero">
          {message ?? t('pro.promotion.message')}
        </Text>
        <Row gap="xxs">
          <LockIcon color="onHero" />
          <Text variant="captionStrong" color="onHero" style={styles.action}>
            {t('pro.promotion.action')}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, heroGradient }) => ({
  card: { flexDirection: 'row', alignItems: 'center', backgroundColor: heroGradient[0] },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.accent,
  },
  action: { flexShrink: 1 },
}));
