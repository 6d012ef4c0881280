import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ComponentType, type ReactElement } from 'react';

import type { HomeCardId } from '../../../domain/practice/homeCards';
import { CardOrderSheet } from '../../components/home/CardOrderSheet';
import type { MovableCardProps } from '../../components/home/HomeCard';
import { ReorderableCardList } from '../../components/home/ReorderableCardList';
import { Button, Column, ErrorNotice, Screen } from '../../components/ui/core';
import { useHomeCardOrder } from '../../hooks/practice/useHomeCardOrder';
import { useCorrectionDownload } from '../../hooks/topics/useCorrectedTopics';
import { useTranslation } from '../../i18n/useTranslation';
import { deferredScreensResource } from '../../navigation/deferScreen';
import { SPACING } from '../../theme';
import { useLazyResource } from '../../utils/lazyResource';
import { AssignedQuizzesCard } from './home/AssignedQuizzesCard';
import { ContinuePracticeCard } from './home/ContinuePracticeCard';
import { FlashcardsCard } from './home/FlashcardsCard';
import { HomeHero } from './home/HomeHero';
import { MyClassesCard } from './home/MyClassesCard';
import { RuleOfTheDayCard } from './home/RuleOfTheDayCard';
import { TeacherToolsCard } from './home/TeacherToolsCard';

const CARD_COMPONENTS: Record<HomeCardId, ComponentType<MovableCardProps>> = {
  ruleOfTheDay: RuleOfTheDayCard,
  continuePractice: ContinuePracticeCard,
  assignedQuizzes: AssignedQuizzesCard,
  flashcards: FlashcardsCard,
  myClasses: MyClassesCard,
  teacherTools: TeacherToolsCard,
};

function renderCard(cardId: HomeCardId, startDrag?: () => void): ReactElement {
  const CardComponent = CARD_COMPONENTS[cardId];
  return <CardComponent onLongPress={startDrag} />;
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { cardIds, isDragging, error, startDrag, saveOrder } = useHomeCardOrder();
  const [isOrderSheetOpen, setIsOrderSheetOpen] = useState(false);
  const areScreensLoaded = useLazyResource(deferredScreensResource, false).value !== undefined;
  useCorrectionDownload();

  return (
    <Screen hero={<HomeHero />} heroOverlap={SPACING.xxl} isScrollEnabled={!isDragging} gap="xxs">
      <ErrorNotice error={error} />
      <ReorderableCardList
        // Evaluating the drag libraries must not delay a tap into a quiz.
        canLoadLibraries={areScreensLoaded}
        cardIds={cardIds}
        renderCard={renderCard}
        onDragStart={startDrag}
        onDragEnd={saveOrder}
      />
      <Column align="center">
        <Button
          variant="link"
          icon={ArrowUpDown}
          label={t('home.order.title')}
          onPress={() => setIsOrderSheetOpen(true)}
        />
      </Column>
      {isOrderSheetOpen && (
        <CardOrderSheet
          cardIds={cardIds}
          onReorder={saveOrder}
          error={error}
          onClose={() => setIsOrderSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
