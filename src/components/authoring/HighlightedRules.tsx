import { useMemo, type ReactElement } from 'react';

import type { AyahQuote } from '../../../domain/questions/question';
import { describeWordRules } from '../../../domain/tajweed/wordRules';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { useQuranText } from '../quran/useQuranText';
import { TopicBadge } from '../topics/TopicBadge';
import { Column, Row, Text } from '../ui';

/** The rules that the finder sees in a quote's highlighted words. */
export function HighlightedRules({ quote }: { quote: AyahQuote }): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { ref, words } = quote;
  const ayahText = useQuranText([ref]).data?.getAyahText(ref);
  const rules = useMemo(() => {
    if (!ayahText) return null;
    const wordRules = words.flatMap((wordIndex) =>
      describeWordRules({ ref, ayahText, wordIndex, language }),
    );
    // A rule that spans two highlighted words is reported for both.
    return [...new Map(wordRules.map((rule) => [rule.explanation, rule])).values()];
  }, [ref, words, ayahText, language]);

  if (!rules) return null;
  return (
    <Column gap="sm">
      <Column>
        <Text variant="label">{t('authoring.ayah.rules')}</Text>
        <Text variant="caption" color="textMuted">
          {t(rules.length > 0 ? 'authoring.ayah.rulesHint' : 'authoring.ayah.noRules')}
        </Text>
      </Column>
      {rules.map(({ topicId, explanation }) => (
        <Column key={explanation} gap="xxs">
          <Row>
            <TopicBadge topicId={topicId} />
          </Row>
          <Text variant="caption" color="textBody">
            {explanation}
          </Text>
        </Column>
      ))}
    </Column>
  );
}
