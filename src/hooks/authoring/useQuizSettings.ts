import { useState } from 'react';
import type { QuizSettings } from '../../../domain/classroom/documents';
import { CLASSROOM_LIMITS } from '../../../domain/classroom/limits';
import type { OpenDraft } from './useDraft';

export interface QuizSettingsInput {
  /** As entered. A title that is too long is shown, but not saved. */
  settings: QuizSettings;
  isTitleTooLong: boolean;
  changeSettings: (changes: Partial<QuizSettings>) => void;
}

export function useQuizSettings({ quiz, applyChanges }: OpenDraft): QuizSettingsInput {
  const [invalidTitle, setInvalidTitle] = useState<string | null>(null);
  return {
    settings: { ...quiz, title: invalidTitle ?? quiz.title },
    isTitleTooLong: invalidTitle !== null,
    changeSettings(settings) {
      const { title } = settings;
      if (title && title.length > CLASSROOM_LIMITS.titleLength) return setInvalidTitle(title);
      if (title !== undefined) setInvalidTitle(null);
      void applyChanges({ settings });
    },
  };
}
