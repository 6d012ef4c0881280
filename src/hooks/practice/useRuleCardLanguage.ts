import { z } from 'zod/v3';

import { LANGUAGES, type Language } from '../../../domain/language';
import { useLocale } from '../../i18n/locale';
import type { StoreDefinition } from '../../services/storage/store';
import { useStoredValue } from '../useStoredValue';

const choiceSchema = z.object({
  cardLanguage: z.enum(LANGUAGES),
  interfaceLanguage: z.enum(LANGUAGES),
  day: z.string(),
});

const RULE_CARD_LANGUAGE_STORE: StoreDefinition<z.infer<typeof choiceSchema> | null> = {
  name: 'practice/ruleCardLanguage',
  scope: 'cache',
  version: 1,
  schema: choiceSchema.nullable(),
  defaultValue: null,
};

/** The interface language, unless the card was toggled on `day` under that interface language. */
export function useRuleCardLanguage(day: string): [Language, (language: Language) => void] {
  const interfaceLanguage = useLocale().language;
  const { data: choice, update } = useStoredValue(RULE_CARD_LANGUAGE_STORE);
  const isCurrent = choice?.day === day && choice.interfaceLanguage === interfaceLanguage;
  return [
    isCurrent ? choice.cardLanguage : interfaceLanguage,
    (cardLanguage) => void update(() => ({ cardLanguage, interfaceLanguage, day })),
  ];
}
