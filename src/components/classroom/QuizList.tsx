import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { Button, IconTile, ListRow, QueryContent, RowGroup, type QueryState } from '../ui';

interface QuizListProps {
  query: QueryState<readonly unknown[]> & {
    hasMore: boolean;
    isLoadingMore: boolean;
    loadMore: () => void;
  };
  emptyMessage: string;
  /** One row for each loaded quiz. */
  children: ReactNode;
}

/** A paged card of quiz rows, with its loading, error and empty states. */
export function QuizList({ query, emptyMessage, children }: QuizListProps): ReactElement {
  const { t } = useTranslation();
  const emptyRow = (
    <ListRow
      leading={<IconTile icon={ClipboardList} />}
      title={t('classroom.detail.noQuizzes')}
      subtitle={emptyMessage}
    />
  );
  return (
    <>
      <QueryContent query={query}>
        {(quizzes) => <RowGroup>{quizzes.length > 0 ? children : emptyRow}</RowGroup>}
      </QueryContent>
      {query.hasMore && (
        <Button
          variant="link"
          label={t('classroom.showMore')}
          isBusy={query.isLoadingMore}
          onPress={query.loadMore}
        />
      )}
    </>
  );
}
