import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../config/tokens';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectRecentDestinations } from '../../store/destinations/exploreSelectors';
import { Button } from '../ui/Button';
import { HorizontalScroller } from '../ui/Chip';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { DestinationCreateSheet } from './DestinationCreateSheet';
import { DestinationList } from './DestinationList';

interface DestinationPickerProps {
  onSelect: (destinationId: string) => void;
}

function RecentDestinations({ onSelect }: DestinationPickerProps) {
  const { t } = useTranslation();
  const destinations = useAppSelector(selectRecentDestinations);
  if (destinations.length === 0) return null;
  return (
    <Column gap="xs" style={styles.recent}>
      <Text variant="captionStrong" color="textMuted" role="heading" aria-level={2}>
        {t('destinations.recent')}
      </Text>
      <HorizontalScroller>
        {destinations.map(({ id, name }) => (
          <Button
            key={id}
            variant="secondary"
            isCompact
            icon="time-outline"
            label={name}
            onPress={() => onSelect(id)}
            testID="destination-recent"
          />
        ))}
      </HorizontalScroller>
      <Text
        variant="captionStrong"
        color="textMuted"
        role="heading"
        aria-level={2}
        style={styles.listTitle}
      >
        {t('destinations.listTitle')}
      </Text>
    </Column>
  );
}

/** Fills a `Screen` with `isScrollable={false}`. */
export function DestinationPicker({ onSelect }: DestinationPickerProps) {
  const [newName, setNewName] = useState<string>();
  return (
    <>
      <DestinationList
        onSelect={onSelect}
        onCreate={setNewName}
        header={<RecentDestinations onSelect={onSelect} />}
      />
      {newName !== undefined && (
        <DestinationCreateSheet
          initialName={newName}
          onClose={() => setNewName(undefined)}
          onSaved={(destinationId) => {
            setNewName(undefined);
            onSelect(destinationId);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recent: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xs },
  listTitle: { marginTop: spacing.xs },
});
