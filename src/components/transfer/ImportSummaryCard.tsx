import type { ReactNode } from 'react';

import { radii, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';

const COUNT_NAMES = ['added', 'updated', 'unchanged'] as const;

interface ImportSummaryCardProps {
  fileName: string;
  /** Says what `counts` counts. */
  subtitle: string;
  counts: Record<(typeof COUNT_NAMES)[number], number>;
  children?: ReactNode;
}

export function ImportSummaryCard({
  fileName,
  subtitle,
  counts,
  children,
}: ImportSummaryCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  return (
    <Card testID="import-preview">
      <CardHeading icon="document-text-outline" title={fileName} subtitle={subtitle} />
      <Row wrap gap="xs" align="stretch">
        {COUNT_NAMES.map((name) => (
          <Column key={name} accessible gap="none" align="center" style={styles.tile}>
            <Text
              variant="figure"
              color={counts[name] > 0 ? 'text' : 'textMuted'}
              testID={`import-count-${name}`}
            >
              {formatNumber(counts[name])}
            </Text>
            <Text variant="footnoteStrong" color="textMuted">
              {t(`data.preview.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
      {children}
    </Card>
  );
}

export function SummaryLine({ label, valueText }: { label: string; valueText: string }) {
  return (
    <Row accessible>
      <Column fill>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </Column>
      <Text variant="bodyStrong">{valueText}</Text>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
}));
