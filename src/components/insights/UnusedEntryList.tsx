import { useNavigation } from '@react-navigation/native';

import { groupByKey } from '../../domain/groupByKey';
import { sumEntryTotals, type UnusedEntries } from '../../domain/insights/unusedEntries';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { CategoryTile } from '../destinations/CategoryTile';
import { FigureTile } from '../statistics/FigureTile';
import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Layout';
import { ListGroup, ListRow } from '../ui/ListRow';

export function UnusedEntryList({ entries }: { entries: readonly UnusedEntries[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatNumber } = useFormatters();
  if (entries.length === 0)
    return (
      <EmptyState
        icon="ticket"
        title={t('insights.entries.emptyTitle')}
        message={t('insights.entries.emptyMessage')}
      />
    );

  /** One line per group of profiles with the same count and value. */
  function describeHolders({ holders }: UnusedEntries): string {
    const holdersByText = groupByKey(holders, ({ entryCount, valueCents }) =>
      t(valueCents > 0 ? 'insights.entries.left' : 'insights.entries.leftWithoutFare', {
        entryCount,
        amount: formatAmount(valueCents),
      }),
    );
    return Array.from(holdersByText, ([text, group]) =>
      t('insights.entries.holders', {
        count: group.length,
        names: group.map(({ profileName }) => profileName).join(', '),
        text,
      }),
    ).join('\n');
  }

  const totals = sumEntryTotals(entries);
  return (
    <Column>
      <Row wrap gap="xs" align="stretch">
        <FigureTile
          label={t('insights.entries.count')}
          valueText={formatNumber(totals.entryCount)}
          explanation={t('insights.entries.countExplanation')}
        />
        <FigureTile
          label={t('insights.entries.value')}
          valueText={formatAmount(totals.valueCents)}
          explanation={t('insights.entries.valueExplanation')}
        />
      </Row>
      <ListGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.destination.id}
            leading={<CategoryTile category={entry.destination.category} size={36} />}
            title={entry.destination.name}
            subtitle={describeHolders(entry)}
            onPress={() =>
              navigation.navigate('DestinationDetail', { destinationId: entry.destination.id })
            }
            testID="unused-entry"
          />
        ))}
      </ListGroup>
    </Column>
  );
}
