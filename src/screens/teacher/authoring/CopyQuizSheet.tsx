import { StackActions, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';

import { isActiveTeacher } from '../../../../domain/classroom/quizProgress';
import {
  ChoiceCard,
  Column,
  ErrorNotice,
  Notice,
  QueryContent,
  Sheet,
  StatusFooter,
  Text,
} from '../../../components/ui';
import { useCopyQuiz } from '../../../hooks/authoring/useCopyQuiz';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMemberships } from '../../../hooks/useMemberships';
import { useTranslation } from '../../../i18n/useTranslation';
import { toggleItem } from '../../../utils/toggleItem';

interface CopyQuizSheetProps {
  quizId: string;
  /** The class that the quiz is in. */
  classId: string;
  onClose: () => void;
}

/** Copies a draft or a published quiz to classes that the user teaches. Render it only while open. */
export function CopyQuizSheet({
  quizId,
  classId: sourceClassId,
  onClose,
}: CopyQuizSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const memberships = useMemberships();
  const { copyToClasses, copyIdsByClass } = useCopyQuiz(quizId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const targetIds = selectedIds.filter((classId) => !copyIdsByClass[classId]);
  const taughtClasses = memberships.data?.filter(
    (membership) => isActiveTeacher(membership) && !membership.classArchived,
  );

  function openCopy(copyId: string): void {
    onClose();
    navigation.dispatch(StackActions.push('QuizBuilder', { quizId: copyId }));
  }

  function renderClass(classId: string, className: string): ReactElement {
    const copyId = copyIdsByClass[classId];
    return copyId ? (
      <Notice
        key={classId}
        tone="success"
        message={t('authoring.copy.copied', { className })}
        action={{ label: t('authoring.copy.open'), onPress: () => openCopy(copyId) }}
      />
    ) : (
      <ChoiceCard
        key={classId}
        role="checkbox"
        isSelected={selectedIds.includes(classId)}
        onPress={() => setSelectedIds(toggleItem(selectedIds, classId))}
      >
        <Text variant="subtitle">{className}</Text>
        {classId === sourceClassId && (
          <Text variant="caption" color="textBody">
            {t('authoring.copy.sameClass')}
          </Text>
        )}
      </ChoiceCard>
    );
  }

  return (
    <Sheet
      title={t('authoring.copy.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={copyToClasses.error} />
          <StatusFooter
            status={
              targetIds.length > 0
                ? t('authoring.selection.chosen', { number: targetIds.length })
                : t('authoring.copy.chooseClass')
            }
            hint={isOnline ? undefined : t('common.needsConnection')}
            action={{
              label: t('authoring.copy.action'),
              icon: Copy,
              disabled: targetIds.length === 0 || !isOnline,
              isBusy: copyToClasses.isPending,
              onPress: () => void copyToClasses.run(targetIds),
            }}
          />
        </>
      }
    >
      <Text color="textBody">{t('authoring.copy.intro')}</Text>
      <QueryContent query={{ ...memberships, data: taughtClasses }}>
        {(classes) => (
          <Column gap="xs">
            {classes.length === 0 && <Notice message={t('authoring.copy.noClasses')} />}
            {classes.map(({ classId, className }) => renderClass(classId, className))}
          </Column>
        )}
      </QueryContent>
    </Sheet>
  );
}
