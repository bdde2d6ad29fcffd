import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Shown for an unknown id in a link, and after another device deleted the open record. */
export function MissingItemScreen({ area }: { area: 'destinations' | 'discounts' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // After the user deletes the record, the screen stays mounted during its closing transition.
  if (!useIsFocused()) return null;
  return (
    <Screen title={t(`${area}.title`)}>
      <EmptyState
        icon="trail-sign-outline"
        title={t(`${area}.missing`)}
        message={t('destinations.missingHint')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
