import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../config/tokens';
import type { Season } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { Logo } from '../brand/Logo';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function HomeHeader({ season }: { season: Season | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Row gap="xs" style={[styles.header, { marginTop: insets.top }]}>
      <Touchable
        onPress={() => navigation.navigate('Season')}
        style={styles.seasonButton}
        testID="home-season"
      >
        <Logo size={40} />
        <Column fill gap="none">
          <Text variant="heading" allowFontScaling={false}>
            Gipfelplus
          </Text>
          <Row gap="xxs">
            <Text
              variant="captionStrong"
              color="primaryText"
              numberOfLines={2}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={styles.seasonLabel}
            >
              {season ? t('common.season', { label: season.label }) : t('home.seasons')}
            </Text>
            <Icon name="chevron-forward" size={14} color="primaryText" />
          </Row>
        </Column>
      </Touchable>
      <IconButton
        icon="people-outline"
        label={t('home.profiles')}
        onPress={() => navigation.navigate('Profiles')}
        testID="home-profiles"
      />
      <IconButton
        icon="settings-outline"
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
        testID="home-settings"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  seasonButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  seasonLabel: { flexShrink: 1 },
});
