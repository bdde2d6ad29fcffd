import type { Fare } from '../../domain/fares';
import { useFormatters } from '../useFormatters';
import { useTranslation } from '../useTranslation';

interface FareText {
  /** Accepts a `ProductOption` or a `Fare`. The label omits the period. */
  getProductLabel: (option: Pick<Fare, 'product' | 'label'>) => string;
  /** Provenance and conditions of the amount; empty for a fare that the user entered. */
  getFareHints: (fare: Fare) => string[];
}

export function useFareText(): FareText {
  const { t } = useTranslation();
  const { language } = useFormatters();
  return {
    getProductLabel: ({ product, label }) =>
      product === 'custom'
        ? (label ?? t('destinations.fare.unnamed'))
        : t(`common.product.${product}`),
    getFareHints: ({ source, sourceUrl, priceSeason, isApproximate, note }) =>
      [
        source !== 'user' && sourceUrl !== undefined && t('destinations.fare.guidePrice'),
        priceSeason && t('destinations.fare.priceSeason', { label: priceSeason }),
        isApproximate && t('destinations.fare.approximate'),
        note?.[language],
      ].filter((hint) => typeof hint === 'string'),
  };
}
