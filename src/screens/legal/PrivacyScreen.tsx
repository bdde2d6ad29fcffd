import { LinkRow } from '../../components/legal/LinkRow';
import { OperatorDetails } from '../../components/legal/OperatorDetails';
import { ListGroup, ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { environment } from '../../config/environment';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';

const SECTION_KEYS = [
  'device',
  'account',
  'weather',
  'location',
  'map',
  'calendar',
  'crash',
] as const;

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const { privacyPolicyUrl, accountDeletionUrl } = environment;
  return (
    <Screen title={t('legal.privacyTitle')}>
      {SECTION_KEYS.map((key) => (
        <Section key={key} title={t(`legal.privacy.${key}.title`)}>
          <Text color="textMuted">{t(`legal.privacy.${key}.text`)}</Text>
        </Section>
      ))}
      <OperatorDetails />
      <ListGroup>
        {privacyPolicyUrl && <LinkRow title={t('legal.privacyPolicy')} url={privacyPolicyUrl} />}
        {accountDeletionUrl && (
          <LinkRow title={t('legal.accountDeletion')} url={accountDeletionUrl} />
        )}
        <ListRow title={t('legal.aboutTitle')} onPress={() => navigation.navigate('About')} />
      </ListGroup>
    </Screen>
  );
}
