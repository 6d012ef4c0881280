import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';

import { countWithoutHelp, type FlashcardDeck } from '../../../../domain/practice/flashcardDeck';
import { pickTopicExample } from '../../../../domain/questions/bank';
import { createSeededRandom } from '../../../../domain/random';
import type { TopicId } from '../../../../domain/tajweed/syllabus';
import { Flashcard } from '../../../components/practice/Flashcard';
import {
  Button,
  DoubleTapGuard,
  ErrorNotice,
  ProgressBar,
  Row,
  Screen,
  Text,
} from '../../../components/ui';
import { useMarkFlashcard } from '../../../hooks/practice/useMarkFlashcard';
import { useQuestionBank } from '../../../hooks/topics/useQuestionBank';
import { useTopic } from '../../../hooks/topics/useTopic';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

const HERO_OVERLAP = 200;

interface FlashcardPlayerProps {
  deck: FlashcardDeck;
  /** The topic of the deck's current card. */
  topicId: TopicId;
}

export function FlashcardPlayer({ deck, topicId }: FlashcardPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const topic = useTopic(topicId);
  const bank = useQuestionBank();
  const example = useMemo(
    () => pickTopicExample(bank, topic, createSeededRandom(deck.id + topic.id)),
    [bank, topic, deck.id],
  );
  const marking = useMarkFlashcard(deck);
  const [revealedTopicId, setRevealedTopicId] = useState<TopicId | null>(null);
  const isRevealed = revealedTopicId === topicId;
  const position = { number: deck.marks.length + 1, total: deck.cardTopicIds.length };
  const title = t('practice.flashcards.position', position);

  // On a small phone the clue and the term do not both fit.
  useEffect(() => {
    if (isRevealed) scrollRef.current?.scrollToEnd({ animated: false });
    else scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(
      isRevealed ? topic.vowelledNameAr : topic.clue[language],
    );
  }, [isRevealed, topic, language]);

  return (
    <Screen
      leading="close"
      title={title}
      subtitle={t('practice.flashcards.progress', { withoutHelp: countWithoutHelp(deck) })}
      actions={[
        {
          icon: ListChecks,
          label: t('practice.player.chooseTopics'),
          onPress: () => navigation.dispatch(StackActions.replace('FlashcardSetup')),
        },
      ]}
      hero={<ProgressBar isOnHero label={title} value={position.number} total={position.total} />}
      heroOverlap={HERO_OVERLAP}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorNotice error={marking.error} />
          <Text color="textMuted" align="center">
            {t(isRevealed ? 'practice.flashcards.question' : 'practice.flashcards.hint')}
          </Text>
          {/* The main button stays mounted, so that keyboard focus stays on it. */}
          <DoubleTapGuard stepKey={`${topicId}/${isRevealed}`}>
            <Row wrap gap="sm">
              {isRevealed && (
                <Button
                  grow
                  variant="secondary"
                  icon={Lightbulb}
                  label={t('practice.flashcards.neededHelp')}
                  onPress={() => void marking.run(false)}
                />
              )}
              <Button
                grow
                icon={isRevealed ? Check : Eye}
                label={t(isRevealed ? 'practice.flashcards.knewIt' : 'practice.flashcards.reveal')}
                onPress={() => (isRevealed ? void marking.run(true) : setRevealedTopicId(topicId))}
              />
            </Row>
          </DoubleTapGuard>
        </>
      }
    >
      <Flashcard topic={topic} example={example} isRevealed={isRevealed} />
    </Screen>
  );
}
