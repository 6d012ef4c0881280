import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { useState, type ReactElement } from 'react';

import { SELF_QUIZ_COUNTS } from '../../../domain/practice/practiceQuiz';
import { PassageField } from '../../components/practice/PassageField';
import { QuestionCountCard } from '../../components/practice/QuestionCountCard';
import { Button, Row, Screen } from '../../components/ui';
import { useSelectedPassage } from '../../hooks/practice/useSelectedPassage';
import { useStartPractice } from '../../hooks/practice/useStartPractice';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';

export function PassagePickerScreen({ navigation }: RouteProps<'PassagePicker'>): ReactElement {
  const { t } = useTranslation();
  const { startQuiz } = useStartPractice();
  const [passage, setPassage] = useSelectedPassage();
  const [count, setCount] = useState<number>(SELF_QUIZ_COUNTS.default);
  return (
    <Screen
      title={t('practice.passage.title')}
      subtitle={t('practice.passage.hint')}
      footer={
        <Row wrap gap="sm">
          <Button
            grow
            variant="secondary"
            icon={BookOpenText}
            label={t('practice.passage.read')}
            onPress={() => navigation.navigate('PassageReader', passage)}
          />
          <Button
            grow
            endIcon={ArrowRight}
            label={t('practice.setup.start')}
            onPress={() => startQuiz({ kind: 'passage', passage, count })}
          />
        </Row>
      }
    >
      <PassageField passage={passage} onChange={setPassage} />
      <QuestionCountCard value={count} onChange={setCount} />
    </Screen>
  );
}
