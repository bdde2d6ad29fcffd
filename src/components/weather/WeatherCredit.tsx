import { StyleSheet } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PROVIDER_URL = 'https://open-meteo.com/';

/** The provider's licence requires this link beside every forecast. */
export function WeatherCredit() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(PROVIDER_URL)} style={styles.link}>
      <Text variant="footnote" color="textMuted" style={styles.label}>
        {t('weather.credit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
