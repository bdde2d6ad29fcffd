import { useNavigation } from '@react-navigation/native';

import { useProGate } from '../../hooks/useProGate';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../ui/ListRow';

export function RenewalLinkRow({ seasonId, subtitle }: { seasonId: string; subtitle?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocked, runWithPro } = useProGate();
  return (
    <ListRow
      icon="calculator-outline"
      title={t('insights.renewal.title')}
      subtitle={subtitle ?? t('insights.renewal.question')}
      isLocked={isLocked}
      onPress={() => runWithPro(() => navigation.navigate('RenewalCheck', { seasonId }))}
      testID="renewal-open"
    />
  );
}
