import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';

import type { DeliveryStatus } from '../../../../domain/classroom/assignments';
import { ResponseList } from '../../../components/classroom/ResponseList';
import {
  Column,
  Decoration,
  IconTile,
  Row,
  Screen,
  Section,
  Text,
  type IconSource,
} from '../../../components/ui';
import type { LocalSubmission } from '../../../hooks/classroom/useQueuedSubmissions';
import { useQuizPaper } from '../../../hooks/classroom/useQuizPaper';
import { useAccount } from '../../../hooks/useSession';
import { formatDate } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';
import type { Tone } from '../../../theme';

const APPEARANCE_BY_STATUS: Record<DeliveryStatus, { icon: IconSource; tone: Tone }> = {
  waiting: { icon: Clock, tone: 'warning' },
  refused: { icon: CircleAlert, tone: 'danger' },
  received: { icon: CircleCheck, tone: 'success' },
};

interface SubmissionReceiptProps {
  status: DeliveryStatus;
  submission: Pick<LocalSubmission, 'quizId' | 'quizTitle' | 'submittedAt' | 'responses'>;
  footer: ReactNode;
  /** Shown below the responses. */
  discardButton?: ReactNode;
  /** Notices shown above the responses. */
  children?: ReactNode;
}

/** The screen of an ungraded submission: its delivery status and its responses. */
export function SubmissionReceipt({
  status,
  submission,
  footer,
  discardButton,
  children,
}: SubmissionReceiptProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { name } = useAccount();
  const paper = useQuizPaper(submission.quizId).data;
  const date = formatDate(submission.submittedAt, 'dateTime', language);
  return (
    <Screen
      leading="close"
      title={submission.quizTitle}
      footer={footer}
      hero={
        <Column gap="sm" aria-live="polite">
          <Row gap="md">
            <Decoration>
              <IconTile {...APPEARANCE_BY_STATUS[status]} size={56} />
            </Decoration>
            <Column fill>
              <Text role="heading" aria-level={2} variant="title" color="onHero">
                {t(`classroom.result.${status}Title`)}
              </Text>
              <Text variant="caption" color="onHeroAccent">
                {t('classroom.result.handedInAt', { name, date })}
              </Text>
            </Column>
          </Row>
          <Text color="onHeroMuted">{t(`classroom.result.${status}Message`)}</Text>
        </Column>
      }
    >
      {children}
      <Section title={t('classroom.result.answers')}>
        <ResponseList questions={paper?.questions} responses={submission.responses} />
      </Section>
      {discardButton}
    </Screen>
  );
}
