import { useMemo } from 'react';

import {
  MAX_PROFILE_COUNT,
  MAX_PROFILE_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../domain/inputLimits';
import type { CsvRow } from '../../domain/transfer/csvTable';
import type { RowProblem } from '../../domain/transfer/csvTypes';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ExpandableGroup } from './ExpandableGroup';
import { truncateText } from './truncateText';

const LIMITS: Partial<Record<RowProblem['code'], number>> = {
  textTooLong: MAX_TITLE_LENGTH,
  nameTooLong: MAX_PROFILE_NAME_LENGTH,
  profileLimit: MAX_PROFILE_COUNT,
};

const getProblemKey = ({ lineNumber, code, value }: RowProblem) => `${lineNumber} ${code} ${value}`;

export function ProblemSection({ problems }: { problems: readonly RowProblem[] }) {
  const { t } = useTranslation();
  // The people of one row can share a problem.
  const distinctProblems = useMemo(
    () =>
      [...new Map(problems.map((problem) => [getProblemKey(problem), problem])).values()].sort(
        (left, right) => left.lineNumber - right.lineNumber,
      ),
    [problems],
  );
  if (problems.length === 0) return null;
  return (
    <Section
      title={t('data.csv.problemsTitle', { problemCount: distinctProblems.length })}
      subtitle={t('data.csv.problemsHint')}
    >
      <ExpandableGroup
        items={distinctProblems}
        renderItem={({ lineNumber, code, value }, index) => (
          <ListRow
            key={index}
            leading={<Icon name="warning" size={20} color="warning" />}
            title={t('data.csv.line', { lineNumber })}
            subtitle={t(`data.csv.problems.${code}`, {
              value: truncateText(value),
              limit: LIMITS[code],
            })}
            testID="import-problem"
          />
        )}
      />
    </Section>
  );
}

export function SkippedRowSection({ rows }: { rows: readonly CsvRow[] }) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <Section title={t('data.csv.skippedTitle')} subtitle={t('data.csv.skippedHint')}>
      <ExpandableGroup
        items={rows}
        renderItem={({ lineNumber, cells }) => (
          <ListRow
            key={lineNumber}
            title={t('data.csv.line', { lineNumber })}
            subtitle={truncateText(cells.filter(Boolean).join(' · '))}
          />
        )}
      />
    </Section>
  );
}
