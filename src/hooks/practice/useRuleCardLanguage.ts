import { z } from 'zod/v3';

import { LANGUAGES, type Language } from '../../../domain/language';
import { useLocale } from '../../i18n/locale';
import type { StoreDefinition } from '../../services/storage/store';
import { captureResult } from '../actionResult';
import { useStore, useStoreValue } from '../useStoredValue';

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
  const store = useStore(RULE_CARD_LANGUAGE_STORE);
  const choice = useStoreValue(store);
  const isCurrent = choice?.day === day && choice.interfaceLanguage === interfaceLanguage;
  return [
    isCurrent ? choice.cardLanguage : interfaceLanguage,
    (cardLanguage) =>
      void captureResult(() => store.update(() => ({ cardLanguage, interfaceLanguage, day }))),
  ];
}
