import { catalog } from '../../data/catalog';
import { matchCatalogSeason } from '../../domain/catalog';
import type { TicketType } from '../../domain/enums';
import { parseAmountCents } from '../../domain/money';
import type { DateRange } from '../../domain/seasons';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const SALES_PHASES = ['presale', 'regular'] as const;

interface TariffPresetsProps {
  seasonRange: DateRange;
  ticketType: TicketType;
  priceText: string;
  onSelect: (priceText: string) => void;
}

/** The catalog's pass prices for `ticketType`, labelled with the season that they date from. */
export function TariffPresets({
  seasonRange,
  ticketType,
  priceText,
  onSelect,
}: TariffPresetsProps) {
  const { t } = useTranslation();
  const { formatAmount, formatAmountInput, language } = useFormatters();
  const { catalogSeason } = matchCatalogSeason(catalog, seasonRange);
  const price = parseAmountCents(priceText);
  return catalogSeason.passTariffs
    .filter((tariff) => tariff.ticketType === ticketType)
    .map((tariff) => {
      const label = t('profiles.tariff.label', {
        tariff: tariff.label[language],
        season: catalogSeason.label,
      });
      return (
        <Column key={tariff.id} gap="xxs">
          <Text variant="footnote" color="textMuted">
            {label}
          </Text>
          <Row wrap gap="xs" role="radiogroup" aria-label={label}>
            {SALES_PHASES.map((phase) => {
              const amountCents = tariff[`${phase}Cents`];
              return (
                <Chip
                  key={phase}
                  label={t(`profiles.tariff.${phase}`, { amount: formatAmount(amountCents) })}
                  isSelected={price.success && price.amountCents === amountCents}
                  onPress={() => onSelect(formatAmountInput(amountCents))}
                  testID={`tariff-${tariff.id}-${phase}`}
                />
              );
            })}
          </Row>
        </Column>
      );
    });
}
