import type { TextVariant } from '../../config/tokens';
import type { RenewalResult } from '../../domain/insights/renewal';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../ui/Text';

interface RenewalVerdictProps {
  result: RenewalResult;
  variant: TextVariant;
  testID?: string;
}

export function RenewalVerdict({ result, ...props }: RenewalVerdictProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const balanceCents = result.valueCents - result.priceCents;
  const verdict = balanceCents > 0 ? 'gain' : balanceCents < 0 ? 'loss' : 'equal';
  return (
    <Text color={balanceCents < 0 ? 'warning' : 'success'} {...props}>
      {t(`insights.renewal.verdict.${verdict}`, { amount: formatAmount(Math.abs(balanceCents)) })}
    </Text>
  );
}
