import { useTheme } from 'styled-components/native/core';

import type { Category } from '../../domain/enums';
import type { Totals } from '../../domain/ledger';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { CategoryTile } from '../destinations/CategoryTile';
import { BarRow } from './BarRow';

interface TotalsBarRowProps {
  label: string;
  category: Category;
  totals: Totals;
  /** The amount of a full bar. */
  maximumCents: number;
  testID: string;
}

export function TotalsBarRow({ label, category, totals, maximumCents, testID }: TotalsBarRowProps) {
  const { t } = useTranslation();
  const { categoryColors } = useTheme();
  const { formatAmount } = useFormatters();
  return (
    <BarRow
      leading={<CategoryTile category={category} />}
      label={label}
      valueText={formatAmount(totals.savedAmountCents)}
      detailText={t('common.visitCount', { count: totals.visitCount })}
      ratio={totals.savedAmountCents / Math.max(1, maximumCents)}
      barColor={categoryColors[category]}
      testID={testID}
    />
  );
}
