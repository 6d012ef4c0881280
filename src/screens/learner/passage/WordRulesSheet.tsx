import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';

import { formatAyahCaption } from '../../../../domain/quran/ayahRef';
import { splitDisplayWords } from '../../../../domain/quran/words';
import type { TopicId } from '../../../../domain/tajweed/syllabus';
import { describeWordRules } from '../../../../domain/tajweed/wordRules';
import type { WordLocation } from '../../../components/practice/ReaderAyah';
import { QuranicText } from '../../../components/quran/QuranicText';
import { TopicBadge } from '../../../components/topics/TopicBadge';
import {
  Card,
  Column,
  Icon,
  Notice,
  Row,
  SegmentedControl,
  Sheet,
  Text,
} from '../../../components/ui';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';
import { useColors } from '../../../theme';

interface WordRulesSheetProps {
  location: WordLocation;
  ayahText: string;
  onOpenLesson: (topicId: TopicId) => void;
  onClose: () => void;
}

export function WordRulesSheet({
  location,
  ayahText,
  onOpenLesson,
  onClose,
}: WordRulesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const colors = useColors();
  const [reading, setReading] = useState<'continue' | 'stop'>('continue');
  const words = splitDisplayWords(ayahText);
  const isAyahEnd = location.wordIndex === words.length - 1;
  const rules = describeWordRules({ ...location, ayahText, language, reading });
  return (
    <Sheet
      title={t('practice.passage.wordRules')}
      onClose={onClose}
      // The sheet's height follows its rules, so only the footer stays under the thumb.
      footer={
        isAyahEnd ? (
          <Notice message={t('practice.passage.ayahEnd')} />
        ) : (
          <SegmentedControl
            label={t('practice.passage.reading')}
            options={[
              { value: 'continue', label: t('practice.passage.continuing') },
              { value: 'stop', label: t('practice.passage.stopping') },
            ]}
            value={reading}
            onChange={setReading}
          />
        )
      }
    >
      <Column align="center">
        <QuranicText size="large">{words[location.wordIndex] ?? ''}</QuranicText>
        <Text variant="caption" color="textMuted" align="center">
          {formatAyahCaption(location.ref, language)}
        </Text>
      </Column>
      <Column gap="xs">
        {rules.length === 0 && <Notice message={t('practice.passage.noRules')} />}
        {rules.map((rule) => (
          <Card key={rule.explanation} onPress={() => onOpenLesson(rule.topicId)}>
            <Row gap="xs" justify="space-between">
              <TopicBadge topicId={rule.topicId} />
              <Icon source={ChevronRight} color={colors.controlBorder} />
            </Row>
            {rule.words.length > 1 && (
              <Column align="center">
                <QuranicText size="small">
                  {rule.words.map((wordIndex) => words[wordIndex]).join(' ')}
                </QuranicText>
              </Column>
            )}
            <Text color="textBody">{rule.explanation}</Text>
          </Card>
        ))}
      </Column>
    </Sheet>
  );
}
