import { SyncSettingsRow } from '../../components/account/SyncSettingsRow';
import { DesignPicker } from '../../components/designs/DesignPicker';
import { ProPromotionCard } from '../../components/pro/ProPromotionCard';
import { AppearanceFields } from '../../components/settings/AppearanceFields';
import { DataSettingsRow } from '../../components/transfer/DataSettingsRow';
import { NotificationSettingsRow } from '../../components/trips/NotificationSettingsRow';
import { ListGroup, ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectProUnlocked } from '../../store/pro/proState';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const proUnlocked = useAppSelector(selectProUnlocked);
  return (
    <Screen title={t('settings.title')}>
      <ProPromotionCard />
      <Section title={t('settings.general')}>
        <ListGroup>
          <SyncSettingsRow />
          <DataSettingsRow />
          <NotificationSettingsRow />
          {proUnlocked && (
            <ListRow
              icon="star-outline"
              title={t('settings.pro')}
              valueText={t('settings.proActive')}
              onPress={() => navigation.navigate('Pro')}
            />
          )}
        </ListGroup>
      </Section>
      <Section title={t('settings.appearance')}>
        <AppearanceFields />
      </Section>
      <Section title={t('settings.design')}>
        <DesignPicker />
      </Section>
      <Section title={t('settings.information')}>
        <ListGroup>
          <ListRow
            icon="help-circle-outline"
            title={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('legal.privacyTitle')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="information-circle-outline"
            title={t('legal.aboutTitle')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </Section>
      <Text variant="footnote" color="textMuted">
        {t('common.disclaimer')}
      </Text>
    </Screen>
  );
}
