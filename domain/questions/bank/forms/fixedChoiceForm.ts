import type { Localized } from '../../../language';
import { shuffleItems } from '../../../random';
import type { CauseKind } from '../../../tajweed/finding';
import type { Difficulty } from '../../question';
import { writeExplanation, writePrompt } from '../wording';
import {
  findUnambiguousPrompt,
  findPromptForTopic,
  listConfusableInGroup,
  type LetterPrompt,
} from './letterPrompt';
import {
  buildMultipleChoice,
  quoteOccurrence,
  rateRecognition,
  type QuestionForm,
} from './questionForm';

interface FixedOption {
  label: Localized;
  /** The causes for which this option is the key. */
  keyFor: readonly CauseKind[];
  /** The causes of which it is partly true. It is not offered for these. */
  omitFor?: readonly CauseKind[];
}

export interface FixedChoice extends LetterPrompt {
  options: readonly FixedOption[];
  /** Overrides the form's difficulty. */
  difficulty?: Difficulty;
}

/** A multiple-choice form whose options come from a table and whose key follows from the cause. */
export function createFixedChoiceForm(
  id: string,
  difficulty: Difficulty,
  choices: readonly FixedChoice[],
): QuestionForm {
  return {
    id,
    listCounterTopics: (topicId) => listConfusableInGroup(choices, topicId),
    getDifficulty(topicId) {
      const choice = findPromptForTopic(choices, topicId);
      return choice && rateRecognition(topicId, choice.difficulty ?? difficulty);
    },
    buildBody(occurrence, topicId, random) {
      const { kind } = occurrence.finding.cause;
      const choice = findUnambiguousPrompt(choices, occurrence, topicId);
      const key = choice?.options.find((option) => option.keyFor.includes(kind));
      if (!choice || !key) return undefined;
      const wrongOptions = choice.options.filter(
        (option) => option !== key && !option.omitFor?.includes(kind),
      );
      return buildMultipleChoice(
        {
          prompt: writePrompt(choice.prompt, occurrence),
          ayah: quoteOccurrence(occurrence),
          explanation: writeExplanation(occurrence),
          answer: key.label,
        },
        shuffleItems(wrongOptions, random).map((option) => option.label),
      );
    },
  };
}
