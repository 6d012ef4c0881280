import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { HomeCard } from '../../components/home/HomeCard';
import { Button, Row, Screen, Text } from '../../components/ui/core';
import { useStartPractice } from '../../hooks/practice/useStartPractice';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING } from '../../theme';
import { RuleOfTheDayCard } from '../learner/home/RuleOfTheDayCard';
import { UnfinishedQuizCard } from '../learner/practice/UnfinishedQuizCard';
import { SignOutNotice } from './SignOutNotice';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startQuiz } = useStartPractice();
  return (
    <Screen
      hero={<WelcomeHero />}
      heroOverlap={SPACING.xxl}
      footer={
        <>
          <SignOutNotice />
          <Button
            label={t('home.welcome.trySample')}
            endIcon={ArrowRight}
            onPress={() => startQuiz({ kind: 'sample' })}
          />
          <Row wrap gap="sm">
            <Button
              grow
              variant="secondary"
              label={t('auth.signUp')}
              onPress={() => navigation.navigate('SignUp')}
            />
            <Button
              grow
              variant="secondary"
              label={t('auth.signIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
          </Row>
        </>
      }
    >
      <UnfinishedQuizCard />
      <RuleOfTheDayCard />
      <HomeCard
        icon={BookOpen}
        title={t('home.welcome.browseLessons')}
        subtitle={t('home.welcome.browseHint')}
        onPress={() => navigation.navigate('Syllabus')}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('home.welcome.footnote')}
      </Text>
      <Button
        variant="link"
        label={t('home.welcome.about')}
        onPress={() => navigation.navigate('About')}
      />
    </Screen>
  );
}
