import type { ReactElement } from 'react';

import { Button, Column, Row, Text } from '../../components/ui/core';
import { Wordmark } from '../../components/Wordmark';
import { useLanguagePreference } from '../../hooks/useLanguagePreference';
import { LANGUAGE_NAMES } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguagePreference();
  const otherLanguage = language === 'en' ? 'ar' : 'en';
  return (
    <Column gap="gutter">
      <Row wrap gap="xs" justify="space-between">
        <Wordmark />
        <Button
          variant="heroSecondary"
          size="compact"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => void setLanguage(otherLanguage)}
        />
      </Row>
      <Column gap="xxs">
        <Text color="onHeroAccent">{t('common.salaam')}</Text>
        <Column accessible role="heading">
          <Text variant="display" color="onHero">
            {t('home.welcome.headline')}
          </Text>
          <Text variant="italic" color="onHeroAccent">
            {t('home.welcome.headlineAccent')}
          </Text>
        </Column>
        <Text color="onHeroMuted">{t('home.welcome.message')}</Text>
      </Column>
    </Column>
  );
}
