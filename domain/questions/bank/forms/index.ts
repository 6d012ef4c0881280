import { countsForm } from './countsForm';
import { letterForm, typedLetterForm } from './letterForms';
import { mannerForm } from './mannerForm';
import type { QuestionForm } from './questionForm';
import { reasonForm } from './reasonForm';
import { claimForm, nameForm, wordForm } from './recognitionForms';
import { typedNameForm } from './typedNameForm';

export const QUESTION_FORMS: readonly QuestionForm[] = [
  claimForm,
  nameForm,
  wordForm,
  mannerForm,
  letterForm,
  reasonForm,
  countsForm,
  typedNameForm,
  typedLetterForm,
];
