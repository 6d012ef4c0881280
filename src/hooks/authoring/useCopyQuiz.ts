import { useState } from 'react';
import { COLLECTIONS } from '../../../domain/api/collections';
import { AppError } from '../../services/errors';
import { useAction, type Action } from '../useAction';
import { useFunctionMutation } from '../useFunctionMutation';

interface QuizCopier {
  /** Takes class ids, and stops at the first failure. */
  copyToClasses: Action<string[], void>;
  /** The id of each draft that has been created, by class id. */
  copyIdsByClass: Partial<Record<string, string>>;
}

export function useCopyQuiz(quizId: string): QuizCopier {
  const copyQuiz = useFunctionMutation('copyQuiz', { invalidates: [[COLLECTIONS.quizzes]] });
  const [copyIdsByClass, setCopyIdsByClass] = useState<QuizCopier['copyIdsByClass']>({});

  const copyToClasses = useAction(async (classIds: string[]) => {
    for (const classId of classIds) {
      const result = await copyQuiz.run({ quizId, classId });
      if (result.ok) setCopyIdsByClass((ids) => ({ ...ids, [classId]: result.value.quizId }));
      else if (result.error) throw new AppError(result.error);
    }
  });
  return { copyToClasses, copyIdsByClass };
}
