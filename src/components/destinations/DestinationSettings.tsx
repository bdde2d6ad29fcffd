import { useNavigation } from '@react-navigation/native';

import type { Destination } from '../../domain/destinations';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useFeedback } from '../../hooks/useFeedback';
import { useTranslation } from '../../hooks/useTranslation';
import { useUndoToast } from '../../hooks/useUndoToast';
import {
  deleteDestination,
  setDestinationHidden,
} from '../../store/destinations/destinationThunks';
import { selectIsDestinationReferenced } from '../../store/destinations/exploreSelectors';
import { Column } from '../ui/Layout';
import { ListGroup, ListRow, SwitchRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function DestinationSettings({ destination }: { destination: Destination }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();
  const showUndoToast = useUndoToast();
  const { id, name, custom, isHidden = false } = destination;
  const canDelete = useAppSelector((state) => custom && !selectIsDestinationReferenced(state, id));
  const setHidden = useAsyncHandler((value: boolean) =>
    dispatch(setDestinationHidden(destination, value)),
  );
  const confirmDeletion = useAsyncHandler(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('destinations.delete.title', { name }),
      message: t('destinations.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    showUndoToast(t('destinations.delete.done'), await dispatch(deleteDestination(id)));
    navigation.goBack();
  });
  return (
    <Column gap="xs">
      <ListGroup>
        <SwitchRow
          icon="eye-off-outline"
          title={t('destinations.hide')}
          subtitle={t('destinations.hideHint')}
          value={isHidden}
          onChange={setHidden}
          testID="destination-hide"
        />
        {canDelete && (
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('destinations.delete.action')}
            onPress={confirmDeletion}
            testID="destination-delete"
          />
        )}
      </ListGroup>
      {custom && !canDelete && (
        <Text variant="footnote" color="textMuted">
          {t('destinations.delete.referenced')}
        </Text>
      )}
    </Column>
  );
}
