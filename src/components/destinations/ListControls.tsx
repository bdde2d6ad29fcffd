import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../config/tokens';
import { HorizontalScroller } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { SearchField } from '../ui/SearchField';

interface ListControlsProps {
  search?: ComponentProps<typeof SearchField>;
  addAction?: { label: string; onPress: () => void; testID: string };
  /** Filter chips. */
  children: ReactNode;
}

/** The controls that stay above the content of an Explore segment. */
export function ListControls({ search, addAction, children }: ListControlsProps) {
  return (
    <Column gap="xs" style={styles.controls}>
      {search && (
        <Row gap="xs">
          <Column fill>
            <SearchField {...search} />
          </Column>
          {addAction && <IconButton icon="add" style={styles.addButton} {...addAction} />}
        </Row>
      )}
      <HorizontalScroller>{children}</HorizontalScroller>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  addButton: { width: sizes.control, alignSelf: 'stretch' },
});
