import { StackActions, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import type { ComponentType, ReactElement } from 'react';

import { EmptyMessage, QueryContent, Screen } from '../../../components/ui';
import { useDraft, type OpenDraft } from '../../../hooks/authoring/useDraft';
import { useTranslation } from '../../../i18n/useTranslation';
import { SaveFailureNotice } from './SaveFailureNotice';

export interface DraftProps {
  draft: OpenDraft;
}

export const READ_ONLY_MESSAGE_KEYS = {
  not_author: 'authoring.access.notAuthor',
  class_archived: 'errors.class_archived',
} as const;

interface DraftLoaderProps {
  quizId: string;
  /** The screen's title while no view is shown. */
  title: string;
  editableView: ComponentType<DraftProps>;
  /** For a teacher who may not edit the draft. Without it, they are only told why. */
  readOnlyView?: ComponentType<DraftProps>;
  /** For a published or closed quiz. Without it, the screen links to Submissions. */
  publishedView?: ComponentType<DraftProps>;
}

function UnavailableDraft({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quiz, readOnlyReason } = draft;

  function openRoute(routeName: 'QuizBuilder' | 'Submissions'): void {
    navigation.dispatch(StackActions.popTo(routeName, { quizId: quiz.id }));
  }

  if (quiz.state === 'draft' && readOnlyReason) {
    return (
      <EmptyMessage
        icon={Lock}
        tone="neutral"
        title={quiz.title || t('authoring.builder.untitled')}
        message={t(READ_ONLY_MESSAGE_KEYS[readOnlyReason])}
        action={{ label: t('authoring.access.openDraft'), onPress: () => openRoute('QuizBuilder') }}
      />
    );
  }
  return (
    <>
      <SaveFailureNotice writer={draft} />
      <EmptyMessage
        icon={Send}
        title={t('authoring.access.published')}
        message={t('authoring.access.publishedHint')}
        action={{ label: t('authoring.access.openQuiz'), onPress: () => openRoute('Submissions') }}
      />
    </>
  );
}

/** Loads a draft for an authoring screen, and shows every state in which that screen cannot open. */
export function DraftLoader({
  quizId,
  title,
  editableView,
  readOnlyView,
  publishedView,
}: DraftLoaderProps): ReactElement {
  const query = useDraft(quizId);
  const draftView = query.data?.readOnlyReason ? readOnlyView : editableView;
  const QuizView = query.data?.quiz.state === 'draft' ? draftView : publishedView;
  if (QuizView && query.data) return <QuizView key={quizId} draft={query.data} />;
  return (
    <Screen title={title}>
      <QueryContent query={query}>{(draft) => <UnavailableDraft draft={draft} />}</QueryContent>
    </Screen>
  );
}
