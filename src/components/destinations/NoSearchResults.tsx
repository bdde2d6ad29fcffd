import { sizes } from '../../config/tokens';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

interface NoSearchResultsProps {
  searchText: string;
  onCreate: () => void;
  /** Present while a filter narrows the search. */
  onClearFilter?: () => void;
}

/** Compact, so that its buttons stay above the open keyboard. */
export function NoSearchResults({ searchText, onCreate, onClearFilter }: NoSearchResultsProps) {
  const { t } = useTranslation();
  return (
    <Column style={{ padding: sizes.screenMargin }}>
      <Text color="textMuted" align="center" role="status">
        {t('destinations.noResults')}
      </Text>
      {onClearFilter && (
        <Button
          variant="outline"
          icon="search"
          label={t('destinations.searchAll')}
          onPress={onClearFilter}
        />
      )}
      <Button
        icon="add"
        label={t('destinations.addNamed', { name: searchText })}
        onPress={onCreate}
        testID="destination-create-from-search"
      />
    </Column>
  );
}
