import type { ReactElement } from 'react';

import { useTranslation } from '../../../i18n/useTranslation';
import type { RouteProps } from '../../../navigation/routes';
import { DraftLoader } from './DraftLoader';
import { EditableDraft } from './EditableDraft';
import { ReadOnlyDraft } from './ReadOnlyDraft';

export function QuizBuilderScreen({ route }: RouteProps<'QuizBuilder'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftLoader
      quizId={route.params.quizId}
      title={t('authoring.builder.title')}
      editableView={EditableDraft}
      readOnlyView={ReadOnlyDraft}
    />
  );
}
