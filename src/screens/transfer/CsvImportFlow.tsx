import { useMemo, useState } from 'react';

import { detectColumns } from '../../domain/transfer/csvColumns';
import { readCsvEntries, type CsvAnswers } from '../../domain/transfer/csvEntries';
import { DEFAULT_CSV_CHOICES } from '../../domain/transfer/csvTypes';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useDiscardConfirmation, useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectToday } from '../../store/runtimeSlice';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import type { CsvImportResult } from '../../store/transfer/csvImportThunks';
import type { CsvFile } from '../../store/transfer/pickImportFile';
import { CsvMappingStep } from './CsvMappingStep';
import { CsvPreviewStep } from './CsvPreviewStep';
import { CsvQuestionStep } from './CsvQuestionStep';
import { CsvResultStep } from './CsvResultStep';

/** Column mapping and questions appear only where the file needs them. */
export function CsvImportFlow({ file, onClose }: { file: CsvFile; onClose: () => void }) {
  const today = useAppSelector(selectToday);
  const [profiles] = useState(useAppSelector(selectProfiles));
  const [detection] = useState(() => detectColumns(file.table, profiles));
  const [roles, setRoles] = useState(detection.isCertain ? detection.roles : undefined);
  const [isEditingRoles, setIsEditingRoles] = useState(false);
  const [answers, setAnswers] = useState<CsvAnswers>();
  const [choices, setChoices] = useState(DEFAULT_CSV_CHOICES);
  const [result, setResult] = useState<CsvImportResult>();
  const reading = useMemo(() => {
    const profileNames = profiles.map(({ name }) => name);
    return (
      roles && readCsvEntries(file.table, { roles, answers: answers ?? {}, today, profileNames })
    );
  }, [answers, file.table, profiles, roles, today]);

  const hasUnsavedChoices = !result && choices !== DEFAULT_CSV_CHOICES;
  const confirmDiscard = useDiscardConfirmation();
  useDiscardGuard(hasUnsavedChoices);
  const goBack = useAsyncHandler(async () => {
    if (answers) setAnswers(undefined);
    else if (!hasUnsavedChoices || (await confirmDiscard())) onClose();
  });

  if (result) return <CsvResultStep result={result} onClose={onClose} />;
  if (!roles || !reading || isEditingRoles) {
    return (
      <CsvMappingStep
        table={file.table}
        initialRoles={roles ?? detection.roles}
        onSubmit={(nextRoles) => {
          setRoles(nextRoles);
          setIsEditingRoles(false);
        }}
        onBack={isEditingRoles ? () => setIsEditingRoles(false) : onClose}
      />
    );
  }
  if (reading.question) {
    return (
      <CsvQuestionStep
        question={reading.question}
        onAnswer={(answer) => setAnswers({ ...answers, ...answer })}
        onBack={goBack}
      />
    );
  }
  return (
    <CsvPreviewStep
      fileName={file.name}
      ignoredColumnNames={file.table.columnNames.filter(
        (name, index) => name && roles[index] === 'ignored',
      )}
      reading={reading}
      choices={choices}
      onChangeChoices={setChoices}
      onEditColumns={() => setIsEditingRoles(true)}
      onImported={setResult}
      onBack={goBack}
    />
  );
}
