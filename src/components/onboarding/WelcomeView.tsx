import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../config/tokens';
import { useTranslation } from '../../hooks/useTranslation';
import { Logo } from '../brand/Logo';
import { HeroPanel } from '../designs/HeroPanel';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const HERO_HEIGHT_RATIO = 0.5;
const BENEFITS = [
  { key: 'logging', icon: 'flash' },
  { key: 'savings', icon: 'trending-up' },
  { key: 'offline', icon: 'cloud-offline' },
] as const;

export function WelcomeView({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  return (
    <Screen
      header={<View style={{ height: insets.top }} />}
      footer={
        <>
          <Button label={t('onboarding.start')} onPress={onStart} testID="onboarding-start" />
          <Row wrap gap="none" justify="center">
            <Button
              variant="plain"
              isCompact
              label={t('onboarding.signIn')}
              onPress={() => navigation.navigate('Account')}
              testID="onboarding-sign-in"
            />
            <Button
              variant="plain"
              isCompact
              label={t('onboarding.restore')}
              onPress={() => navigation.navigate('Data')}
              testID="onboarding-restore"
            />
          </Row>
        </>
      }
      testID="onboarding-screen"
    >
      <HeroPanel
        style={{ minHeight: safeHeight * HERO_HEIGHT_RATIO }}
        footer={
          <Text variant="captionStrong" color="onHero">
            {t('onboarding.tagline')}
          </Text>
        }
      >
        <Column gap="lg">
          <Row gap="xs">
            <Logo size={40} />
            <Text variant="heading" color="onHero">
              Gipfelplus
            </Text>
          </Row>
          <Text variant="title" color="onHero" role="heading">
            {t('onboarding.headline')}
          </Text>
        </Column>
      </HeroPanel>
      <Column gap="md" style={styles.benefits}>
        {BENEFITS.map(({ key, icon }) => (
          <Row key={key} accessible>
            <IconTile name={icon} size={48} />
            <Column fill gap="none">
              <Text variant="bodyStrong">{t(`onboarding.benefits.${key}.title`)}</Text>
              <Text variant="caption" color="textMuted">
                {t(`onboarding.benefits.${key}.message`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ benefits: { padding: spacing.xxs } });
