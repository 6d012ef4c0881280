import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { TANZIL_NOTICE } from '../../../domain/quran/tanzilNotice';
import { AboutCard } from '../../components/account/AboutCard';
import { WebsiteLink } from '../../components/account/WebsiteLink';
import { Column, Screen, Text } from '../../components/ui';
import { Wordmark } from '../../components/Wordmark';
import { APP_VERSION } from '../../config/appVersion';
import { LocaleView } from '../../i18n/LocaleView';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, RADIUS, SPACING } from '../../theme';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen
      title={t('account.about.title')}
      initialChildCount={1}
      hero={
        <Column align="center" gap="xxs">
          <Wordmark />
          <Text variant="caption" color="onHeroMuted">
            {t('account.about.version', { version: APP_VERSION })}
          </Text>
        </Column>
      }
    >
      <AboutCard
        icon={GraduationCap}
        title={t('account.about.teacherTitle')}
        paragraphs={[t('account.about.teacherMessage'), t('account.about.contentMessage')]}
      />
      <AboutCard
        icon={BookOpen}
        title={t('account.about.quranTitle')}
        paragraphs={[t('account.about.quranMessage')]}
      >
        <WebsiteLink address="tanzil.net" />
        <LocaleView language="en" style={styles.notice}>
          <Text variant="caption" color="textBody">
            {TANZIL_NOTICE}
          </Text>
        </LocaleView>
      </AboutCard>
      <AboutCard
        icon={ShieldCheck}
        title={t('account.about.privacyTitle')}
        paragraphs={[
          t('account.about.noAds'),
          t('account.about.dataKept'),
          t('account.about.dataShared'),
          t('account.about.dataNotKept'),
          t('account.about.dataDeletion'),
        ]}
      />
      <AboutCard
        icon={Heart}
        title={t('account.about.creditsTitle')}
        paragraphs={[
          t('account.about.fontsCredit'),
          t('account.about.packageCredit'),
          t('account.about.rulesCredit'),
        ]}
      >
        <Column>
          <WebsiteLink address="github.com/cpfair/quran-tajweed" />
          <WebsiteLink address="creativecommons.org/licenses/by/4.0" />
        </Column>
      </AboutCard>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  notice: { padding: SPACING.sm, borderRadius: RADIUS.sm, backgroundColor: colors.surfaceMuted },
}));
