import { Logo } from '../../components/brand/Logo';
import { LinkRow } from '../../components/legal/LinkRow';
import { OperatorDetails } from '../../components/legal/OperatorDetails';
import { Banner } from '../../components/ui/Banner';
import { Column } from '../../components/ui/Layout';
import { ListGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { getAppVersion } from '../../config/appVersion';
import { useTranslation } from '../../hooks/useTranslation';

const CREDITS = [
  { key: 'fares', url: 'https://github.com/leokohlweg-lgtm/freizeittracker' },
  { key: 'coordinates', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'map', url: 'https://www.mapbox.com/about/maps/' },
  { key: 'weather', url: 'https://open-meteo.com/' },
  { key: 'font', url: 'https://fonts.google.com/specimen/Manrope' },
  { key: 'icons', url: 'https://github.com/ionic-team/ionicons' },
  { key: 'software', url: 'https://github.com/expo/expo' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('legal.aboutTitle')}>
      <Column align="center" gap="xxs">
        <Logo size={88} />
        <Text variant="figure">Gipfelplus</Text>
        <Text variant="caption" color="textMuted">
          {t('legal.version', { version: getAppVersion() })}
        </Text>
      </Column>
      <Banner message={t('common.disclaimer')} />
      <OperatorDetails />
      <Section title={t('legal.creditsTitle')}>
        <ListGroup>
          {CREDITS.map(({ key, url }) => (
            <LinkRow
              key={key}
              title={t(`legal.credits.${key}.title`)}
              subtitle={t(`legal.credits.${key}.text`)}
              url={url}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
