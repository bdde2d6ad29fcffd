import { HeroPanel } from '../../components/designs/HeroPanel';
import { HelpButton } from '../../components/help/HelpButton';
import { ProPurchaseActions } from '../../components/pro/ProPurchaseActions';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { ListGroup, ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFeedback } from '../../hooks/useFeedback';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectProUnlocked } from '../../store/pro/proState';

const FEATURES = [
  { key: 'family', icon: 'people' },
  { key: 'statistics', icon: 'stats-chart' },
  { key: 'renewal', icon: 'refresh-circle' },
  { key: 'designs', icon: 'color-palette' },
  { key: 'calendar', icon: 'calendar' },
  { key: 'notifications', icon: 'notifications' },
  { key: 'collages', icon: 'images' },
] as const satisfies { key: string; icon: IconName }[];

export function ProScreen({ navigation }: RootScreenProps<'Pro'>) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const proUnlocked = useAppSelector(selectProUnlocked);
  const status = proUnlocked ? 'unlocked' : 'locked';

  function handleUnlock(): void {
    showToast({ message: t('pro.unlocked.title') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('pro.title')}
      footer={<ProPurchaseActions proUnlocked={proUnlocked} onUnlock={handleUnlock} />}
      testID="pro-screen"
    >
      <HeroPanel
        footer={
          <Text variant="bodyStrong" color="onHero">
            {t(`pro.${status}.message`)}
          </Text>
        }
      >
        <Text variant="title" color="onHero" testID="pro-status">
          {t(`pro.${status}.title`)}
        </Text>
      </HeroPanel>
      <ListGroup>
        {FEATURES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`pro.feature.${key}.title`)}
            subtitle={t(`pro.feature.${key}.message`)}
            trailing={proUnlocked && <Icon name="checkmark-circle" color="success" />}
          />
        ))}
      </ListGroup>
      <Row>
        <Column fill>
          <Text variant="caption" color="textMuted">
            {t('pro.freeTier')}
          </Text>
        </Column>
        <HelpButton topic="pro" />
      </Row>
    </Screen>
  );
}
