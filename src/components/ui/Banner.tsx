import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { radii, spacing } from '../../config/tokens';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: { label: string; onPress: () => void; testID?: string }[];
  onDismiss?: () => void;
  testID?: string;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  actions = [],
  onDismiss,
  testID,
}: BannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background, icon: toneIcon } = TONES[tone];
  return (
    <Row
      align="flex-start"
      role={tone === 'danger' || tone === 'warning' ? 'alert' : undefined}
      testID={testID}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? toneIcon} size={20} color={foreground} />
      <Column fill gap="xxs">
        {title !== undefined && <Text variant="captionStrong">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {actions.length > 0 && (
          <Row wrap gap="xs" style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                variant="outline"
                isCompact
                style={styles.action}
                {...action}
              />
            ))}
          </Row>
        )}
      </Column>
      {onDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          label={t('common.close')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 14, borderRadius: radii.button },
  actions: { marginTop: spacing.xxs },
  action: { maxWidth: '100%' },
  dismiss: { margin: -spacing.sm },
});
