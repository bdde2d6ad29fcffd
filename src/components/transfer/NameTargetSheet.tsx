import { useMemo, useState } from 'react';

import { createTextSearch } from '../../domain/textSearch';
import type { NameAssignment } from '../../domain/transfer/csvNames';
import type { NameTarget } from '../../domain/transfer/csvTypes';
import type { NameCandidate } from '../../domain/transfer/nameMatching';
import { useTranslation } from '../../hooks/useTranslation';
import { ListGroup, ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ExpandableGroup } from './ExpandableGroup';

const MIN_SEARCHABLE_COUNT = 8;

interface NameTargetSheetProps {
  title: string;
  createLabel: string;
  assignment: NameAssignment;
  candidates: readonly NameCandidate[];
  onSelect: (target: NameTarget) => void;
  onClose: () => void;
}

export function NameTargetSheet({
  title,
  createLabel,
  assignment,
  candidates,
  onSelect,
  onClose,
}: NameTargetSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchCandidates = useMemo(() => {
    const isAssigned = ({ id }: NameCandidate) => id === assignment.id;
    return createTextSearch(
      [...candidates.filter(isAssigned), ...candidates.filter((other) => !isAssigned(other))],
      ({ name, town }) => `${name} ${town ?? ''}`,
    );
  }, [assignment.id, candidates]);
  const matches = searchCandidates(query);
  return (
    <Sheet title={title} onClose={onClose} testID="import-target-sheet">
      <ListGroup>
        {(['create', 'exclude'] as const).map((action) => (
          <ListRow
            key={action}
            icon={action === 'create' ? 'add' : 'remove'}
            title={action === 'create' ? createLabel : t('data.csv.exclude')}
            isSelected={assignment.action === action}
            onPress={() => onSelect({ action })}
          />
        ))}
      </ListGroup>
      {candidates.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label={t('data.csv.search')}
          value={query}
          onChangeText={setQuery}
          testID="import-target-search"
        />
      )}
      {matches.length > 0 && (
        <ExpandableGroup
          items={matches}
          renderItem={({ id, name, town }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={town}
              isSelected={assignment.id === id}
              onPress={() => onSelect({ action: 'match', id })}
            />
          )}
        />
      )}
      {matches.length === 0 && query !== '' && (
        <Text color="textMuted" align="center">
          {t('data.csv.noMatches')}
        </Text>
      )}
    </Sheet>
  );
}
