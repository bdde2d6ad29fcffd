import { View } from 'react-native';

import type { ColorToken } from '../../config/theme';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from './Icon';

/** Marks a control that requires Pro. */
export function LockIcon({ color = 'textMuted' }: { color?: ColorToken }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('common.requiresPro')} testID="pro-lock">
      <Icon name="lock-closed" size={15} color={color} />
    </View>
  );
}
