import { useNavigation } from '@react-navigation/native';

import { useLastBackupText } from '../../hooks/transfer/useLastBackupText';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../ui/ListRow';

export function DataSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="archive-outline"
      title={t('data.title')}
      subtitle={useLastBackupText()}
      onPress={() => navigation.navigate('Data')}
      testID="settings-data"
    />
  );
}
