import type { Savings } from '../domain/savings';
import { useFormatters } from './useFormatters';
import { useTranslation } from './useTranslation';

/** Returns a function that states the remaining amount or the break-even date. */
export function useBreakEvenText(): (savings: Savings) => string {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  return ({ hasPass, breakEvenDate, passPriceCents, remainingCents }) => {
    if (!hasPass) return t('home.noPass');
    if (breakEvenDate) return t('home.paidOff', { date: formatDate(breakEvenDate) });
    return passPriceCents === 0
      ? t('home.freePass')
      : t('home.toGo', { amount: formatAmount(remainingCents) });
  };
}
