import { useState } from 'react';

import { truncateText } from '../../components/transfer/truncateText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { SelectField } from '../../components/ui/SelectField';
import { Text } from '../../components/ui/Text';
import {
  assignColumnRole,
  COLUMN_ROLES,
  hasRequiredRoles,
  listSampleValues,
  type ColumnRole,
} from '../../domain/transfer/csvColumns';
import type { CsvTable } from '../../domain/transfer/csvTable';
import { useTranslation } from '../../hooks/useTranslation';
import { ImportStepScreen } from './ImportStepScreen';

const EXAMPLE_COUNT = 3;

interface CsvMappingStepProps {
  table: CsvTable;
  initialRoles: ColumnRole[];
  onSubmit: (roles: ColumnRole[]) => void;
  onBack: () => void;
}

export function CsvMappingStep({ table, initialRoles, onSubmit, onBack }: CsvMappingStepProps) {
  const { t } = useTranslation();
  const [roles, setRoles] = useState(initialRoles);
  const isComplete = hasRequiredRoles(roles);
  const options = COLUMN_ROLES.map((value) => ({ value, label: t(`data.csv.roles.${value}`) }));
  return (
    <ImportStepScreen
      title={t('data.csv.mapping.title')}
      onBack={onBack}
      footer={
        <>
          {!isComplete && <Banner tone="warning" message={t('data.csv.mapping.incomplete')} />}
          <Button
            label={t('common.continue')}
            disabled={!isComplete}
            onPress={() => onSubmit(roles)}
            testID="import-mapping-continue"
          />
        </>
      }
    >
      <Text color="textMuted">{t('data.csv.mapping.hint')}</Text>
      {table.columnNames.map((name, index) => {
        const examples = [...new Set(listSampleValues(table, index))].slice(0, EXAMPLE_COUNT);
        if (examples.length === 0) return null;
        return (
          <SelectField
            key={index}
            label={truncateText(name) || t('data.csv.mapping.column', { columnNumber: index + 1 })}
            hint={truncateText(examples.join(' · '))}
            value={roles[index] ?? 'ignored'}
            // The header of such a column is the person's name.
            options={options.filter(({ value }) => name !== '' || value !== 'personAmount')}
            onChange={(role) => setRoles(assignColumnRole(roles, index, role))}
            testID="import-column-role"
          />
        );
      })}
    </ImportStepScreen>
  );
}
