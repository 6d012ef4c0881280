import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useMemo, useState, type ReactElement } from 'react';

import { SELF_QUIZ_COUNTS } from '../../../domain/practice/practiceQuiz';
import { isPassage, listPassageRefs, type Passage } from '../../../domain/quran/passage';
import { requireAyahText } from '../../../domain/quran/quranText';
import type { TopicId } from '../../../domain/tajweed/syllabus';
import { ReaderAyah, type WordLocation } from '../../components/practice/ReaderAyah';
import { useQuranText } from '../../components/quran/useQuranText';
import { Button, QueryContent } from '../../components/ui';
import { ListScreen } from '../../components/ui/ListScreen';
import { usePracticeLabels } from '../../hooks/practice/usePracticeLabels';
import { useStartPractice } from '../../hooks/practice/useStartPractice';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { WordRulesSheet } from './passage/WordRulesSheet';

function PassageReader({ kind, number }: Passage): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPassage } = usePracticeLabels();
  const { startQuiz } = useStartPractice();
  const [selectedWord, setSelectedWord] = useState<WordLocation | null>(null);
  const passage = { kind, number };
  const refs = useMemo(() => listPassageRefs({ kind, number }), [kind, number]);
  const query = useQuranText(refs);
  const quranText = query.data;

  function openLesson(topicId: TopicId): void {
    setSelectedWord(null);
    navigation.navigate('Lesson', { topicId });
  }

  return (
    <>
      <ListScreen
        title={formatPassage(passage)}
        subtitle={t('practice.passage.tapHint')}
        items={quranText ? refs : []}
        getItemKey={(ref) => ref}
        renderItem={(ref) =>
          quranText && (
            <ReaderAyah
              ayahRef={ref}
              ayahText={requireAyahText(quranText, ref)}
              selectedWordIndex={selectedWord?.ref === ref ? selectedWord.wordIndex : null}
              onWordPress={setSelectedWord}
            />
          )
        }
        footer={
          <Button
            endIcon={ArrowRight}
            label={t('practice.passage.quiz')}
            onPress={() => startQuiz({ kind: 'passage', passage, count: SELF_QUIZ_COUNTS.default })}
          />
        }
      >
        <QueryContent query={query}>{() => null}</QueryContent>
      </ListScreen>
      {selectedWord && quranText && (
        <WordRulesSheet
          location={selectedWord}
          ayahText={requireAyahText(quranText, selectedWord.ref)}
          onOpenLesson={openLesson}
          onClose={() => setSelectedWord(null)}
        />
      )}
    </>
  );
}

export function PassageReaderScreen({ route }: RouteProps<'PassageReader'>): ReactElement {
  if (!isPassage(route.params)) return <NotFoundScreen />;
  return <PassageReader kind={route.params.kind} number={route.params.number} />;
}
