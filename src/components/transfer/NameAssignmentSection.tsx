import { useState } from 'react';

import type { NameAssignment } from '../../domain/transfer/csvNames';
import type { NameTarget } from '../../domain/transfer/csvTypes';
import type { NameCandidate } from '../../domain/transfer/nameMatching';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ExpandableGroup } from './ExpandableGroup';
import { NameTargetSheet } from './NameTargetSheet';

const ACTION_ICONS = { match: 'link-outline', create: 'add', exclude: 'remove' } as const;

interface NameAssignmentSectionProps {
  kind: 'destinations' | 'profiles';
  assignments: readonly NameAssignment[];
  candidates: readonly NameCandidate[];
  onChange: (key: string, target: NameTarget) => void;
}

/** Lists the names that match inexactly or not at all, and lets the user decide about each. */
export function NameAssignmentSection({
  kind,
  assignments,
  candidates,
  onChange,
}: NameAssignmentSectionProps) {
  const { t } = useTranslation();
  const [editedAssignment, setEditedAssignment] = useState<NameAssignment>();
  const closeSheet = () => setEditedAssignment(undefined);
  const getTitle = ({ text }: NameAssignment) => text || t('data.csv.allVisits');

  function describeTarget({ action, id }: NameAssignment): string {
    if (action === 'create') return t(`data.csv.${kind}.created`);
    if (action === 'exclude') return t('data.csv.exclude');
    return t('data.csv.matched', {
      name: candidates.find((candidate) => candidate.id === id)?.name,
    });
  }

  if (assignments.length === 0) return null;
  return (
    <Section title={t(`data.csv.${kind}.title`)} subtitle={t('data.csv.assignmentHint')}>
      <ExpandableGroup
        items={assignments}
        renderItem={(assignment) => (
          <ListRow
            key={assignment.key}
            icon={ACTION_ICONS[assignment.action]}
            title={getTitle(assignment)}
            subtitle={describeTarget(assignment)}
            onPress={() => setEditedAssignment(assignment)}
            testID="import-assignment"
          />
        )}
      />
      {editedAssignment && (
        <NameTargetSheet
          title={getTitle(editedAssignment)}
          createLabel={t(`data.csv.${kind}.create`)}
          assignment={editedAssignment}
          candidates={candidates}
          onSelect={(target) => {
            onChange(editedAssignment.key, target);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
