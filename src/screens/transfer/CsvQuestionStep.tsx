import { ListGroup, ListRow } from '../../components/ui/ListRow';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { formatSeasonLabel, getPassStartYear } from '../../domain/seasons';
import { parseDateParts, resolveDate } from '../../domain/transfer/csvDates';
import type { CsvAnswers, CsvQuestion } from '../../domain/transfer/csvEntries';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { ImportStepScreen } from './ImportStepScreen';

interface CsvQuestionStepProps {
  question: CsvQuestion;
  onAnswer: (answer: CsvAnswers) => void;
  onBack: () => void;
}

export function CsvQuestionStep({ question, onAnswer, onBack }: CsvQuestionStepProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const currentStartYear = getPassStartYear(useAppSelector(selectToday));
  const { topic, lineNumber, value } = question;

  function listOptions(): { answer: CsvAnswers; title: string; subtitle?: string }[] {
    switch (topic) {
      case 'dateOrder':
        return (['dayFirst', 'monthFirst'] as const).map((dateOrder) => {
          const parts = parseDateParts(value);
          const date = parts && resolveDate(parts, dateOrder, currentStartYear);
          return {
            answer: { dateOrder },
            title: t(`data.csv.questions.dateOrder.${dateOrder}`),
            subtitle: date && formatDate(date, parts.year ? 'full' : 'dayMonth'),
          };
        });
      case 'passStartYear':
        return [currentStartYear, currentStartYear - 1, currentStartYear - 2].map(
          (passStartYear) => ({
            answer: { passStartYear },
            title: t('common.season', { label: formatSeasonLabel(passStartYear) }),
          }),
        );
      case 'sharedAmountMode':
        return (['total', 'perPerson'] as const).map((sharedAmountMode) => ({
          answer: { sharedAmountMode },
          title: t(`data.csv.questions.sharedAmountMode.${sharedAmountMode}`),
        }));
    }
  }

  return (
    <ImportStepScreen title={t('data.preview.title')} onBack={onBack}>
      <Column gap="xs" testID="import-question">
        <Text variant="heading" role="heading" aria-level={2}>
          {t(`data.csv.questions.${topic}.title`)}
        </Text>
        <Text color="textMuted">
          {t(`data.csv.questions.${topic}.message`, { lineNumber, value })}
        </Text>
      </Column>
      <ListGroup>
        {listOptions().map(({ answer, ...texts }) => (
          <ListRow
            key={texts.title}
            icon={topic === 'sharedAmountMode' ? 'people-outline' : 'calendar-outline'}
            onPress={() => onAnswer(answer)}
            {...texts}
          />
        ))}
      </ListGroup>
    </ImportStepScreen>
  );
}
