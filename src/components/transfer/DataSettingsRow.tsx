import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLastBackupText } from '../../hooks/transfer/useLastBackupText';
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
