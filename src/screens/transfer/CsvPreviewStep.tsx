import { useMemo, useState } from 'react';

import { CsvChoiceSections } from '../../components/transfer/CsvChoiceSections';
import { ImportErrorBanner } from '../../components/transfer/ImportErrorBanner';
import { ImportSummaryCard, SummaryLine } from '../../components/transfer/ImportSummaryCard';
import { ProblemSection, SkippedRowSection } from '../../components/transfer/OmittedRowSections';
import { truncateText } from '../../components/transfer/truncateText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListGroup, ListRow } from '../../components/ui/ListRow';
import type { CsvReading } from '../../domain/transfer/csvEntries';
import type { CsvImportPlan } from '../../domain/transfer/csvImportPlan';
import type { CsvChoices } from '../../domain/transfer/csvTypes';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useImportAction } from '../../hooks/transfer/useImportAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useProGate } from '../../hooks/useProGate';
import { useTranslation } from '../../hooks/useTranslation';
import {
  createCsvPlanSelector,
  importCsv,
  type CsvImportResult,
} from '../../store/transfer/csvImportThunks';
import { ImportStepScreen } from './ImportStepScreen';

interface CsvPreviewStepProps {
  fileName: string;
  ignoredColumnNames: string[];
  reading: CsvReading;
  choices: CsvChoices;
  onChangeChoices: (choices: CsvChoices) => void;
  onEditColumns: () => void;
  onImported: (result: CsvImportResult) => void;
  onBack: () => void;
}

export function CsvPreviewStep({
  fileName,
  ignoredColumnNames,
  reading,
  choices,
  onChangeChoices,
  onEditColumns,
  onImported,
  onBack,
}: CsvPreviewStepProps) {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatters();
  const dispatch = useAppDispatch();
  const { runWithPro } = useProGate();
  const defaultProfileName = t('data.csv.defaultProfileName');
  const selectPlan = useMemo(
    () => createCsvPlanSelector({ entries: reading.entries, choices, defaultProfileName }),
    [choices, defaultProfileName, reading.entries],
  );
  // Keeps the import's own write from computing the plan a second time.
  const [confirmedPlan, setConfirmedPlan] = useState<CsvImportPlan>();
  const plan = useAppSelector((state) => confirmedPlan ?? selectPlan(state));
  const problems = useMemo(() => [...reading.problems, ...plan.problems], [plan, reading]);
  const { runAction, isRunning, errorMessage } = useImportAction(async () => {
    setConfirmedPlan(plan);
    try {
      onImported(await dispatch(importCsv(selectPlan)));
    } catch (error) {
      setConfirmedPlan(undefined);
      throw error;
    }
  });
  const changedCount = plan.visitCounts.added + plan.visitCounts.updated;

  return (
    <ImportStepScreen
      title={t('data.preview.title')}
      onBack={() => isRunning || onBack()}
      footer={
        <>
          <ImportErrorBanner message={errorMessage} />
          {changedCount + plan.visitCounts.unchanged === 0 ? (
            <ImportErrorBanner message={t('data.csv.noUsableRows')} />
          ) : (
            <Button
              label={
                changedCount > 0
                  ? t('data.csv.confirm', { count: changedCount })
                  : t('common.continue')
              }
              isLoading={isRunning}
              onPress={runAction}
              testID="import-confirm"
            />
          )}
        </>
      }
    >
      <ImportSummaryCard
        fileName={fileName}
        subtitle={t('data.csv.subtitle')}
        counts={plan.visitCounts}
      >
        <SummaryLine
          label={t('data.csv.savedAmount')}
          valueText={formatAmount(plan.savedAmountCents)}
        />
        {(['fare', 'overLimit', 'noPass'] as const)
          .filter((reason) => plan.suppliedCounts[reason] > 0)
          .map((reason) => (
            <SummaryLine
              key={reason}
              label={t(`data.csv.supplied.${reason}`)}
              valueText={formatNumber(plan.suppliedCounts[reason])}
            />
          ))}
      </ImportSummaryCard>
      {plan.problems.some(({ code }) => code === 'profileRequiresPro') && (
        <Banner
          icon="lock-closed"
          message={t('data.csv.proHint')}
          actions={[{ label: t('data.csv.proAction'), onPress: () => runWithPro() }]}
        />
      )}
      {plan.repeatCount > 0 && (
        <Banner tone="warning" message={t('data.csv.repeats', { count: plan.repeatCount })} />
      )}
      <ProblemSection problems={problems} />
      <CsvChoiceSections plan={plan} choices={choices} onChange={onChangeChoices} />
      <SkippedRowSection rows={reading.skippedRows} />
      <ListGroup>
        <ListRow
          icon="options-outline"
          title={t('data.csv.mapping.title')}
          subtitle={
            ignoredColumnNames.length > 0
              ? t('data.csv.mapping.ignored', {
                  names: ignoredColumnNames.map(truncateText).join(', '),
                })
              : t('data.csv.mapping.complete')
          }
          onPress={onEditColumns}
          testID="import-edit-columns"
        />
      </ListGroup>
    </ImportStepScreen>
  );
}
