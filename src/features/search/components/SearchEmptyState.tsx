import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoResultsState } from '../../../components/states/EmptyState';
import { type Search, validateSearchText } from '../../../domain/search';
import { useIssueMessage } from '../../../i18n/useIssueMessage';

interface SearchEmptyStateProps {
  search: Search;
  onClearCategory: () => void;
}

export function SearchEmptyState({
  search: { text, categoryId },
  onClearCategory,
}: SearchEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getIssueMessage = useIssueMessage();
  const issue = validateSearchText(text);

  if (issue) {
    return (
      <EmptyState icon="text-long" title={t('search.tooLong')} message={getIssueMessage(issue)} />
    );
  }
  if (text !== '') {
    const clearAction = { label: t('search.searchAllCategories'), onPress: onClearCategory };
    return <NoResultsState action={categoryId === null ? undefined : clearAction} />;
  }
  return (
    <EmptyState
      icon="magnify"
      title={t('search.noItemsTitle')}
      message={t('search.noItemsMessage')}
      action={{
        label: t('home.noItems.action'),
        onPress: () =>
          navigation.navigate('ItemEditor', {
            mode: 'create',
            categoryId: categoryId ?? undefined,
          }),
      }}
    />
  );
}
