import { spacing } from '../../config/tokens';
import type { IsoMonth } from '../../domain/isoDate';
import type { Totals } from '../../domain/ledger';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function VisitMonthHeader({ month, totals }: { month: IsoMonth; totals: Totals }) {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormatters();
  const styles = useStyles();
  return (
    <Row wrap gap="xxs" justify="space-between" style={styles.header} testID="visit-month">
      <Text variant="subheading" role="heading" aria-level={2}>
        {formatMonth(month)}
      </Text>
      <Text variant="captionStrong" color="primaryText">
        {t('common.visitCount', { count: totals.visitCount })} ·{' '}
        {formatAmount(totals.savedAmountCents)}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    marginBottom: spacing.xxs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
