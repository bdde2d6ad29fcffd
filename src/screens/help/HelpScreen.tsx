import { useMemo, useState } from 'react';

import { HelpArticle } from '../../components/help/HelpArticle';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { HELP_TOPICS } from '../../domain/helpTopics';
import { createTextSearch } from '../../domain/textSearch';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';

export function HelpScreen({ route }: RootScreenProps<'Help'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const requestedTopic = route.params?.topic;
  const searchArticles = useMemo(() => {
    const articles = HELP_TOPICS.map((topic) => ({
      topic,
      question: t(`help.topics.${topic}.question`),
      answer: t(`help.topics.${topic}.answer`),
    })).sort(
      (left, right) =>
        Number(right.topic === requestedTopic) - Number(left.topic === requestedTopic),
    );
    return createTextSearch(articles, ({ question, answer }) => `${question} ${answer}`);
  }, [requestedTopic, t]);

  const articles = searchArticles(query);
  const isSearching = query.trim() !== '';
  return (
    <Screen title={t('help.title')}>
      <SearchField
        label={t('help.search')}
        value={query}
        onChangeText={setQuery}
        testID="help-search"
      />
      {articles.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title={t('help.emptyTitle')}
          message={t('help.emptyMessage')}
        />
      ) : (
        <ListGroup key={String(isSearching)}>
          {articles.map(({ topic, ...article }) => (
            <HelpArticle
              key={topic}
              {...article}
              isInitiallyExpanded={isSearching || topic === requestedTopic}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
