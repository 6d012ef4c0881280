import type { ReactElement } from 'react';

import type { SubmissionDocument } from '../../../../domain/classroom/documents';
import { Notice } from '../../../components/ui';
import { formatPercent } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';
import { RetryFooter } from './RetryFooter';
import { SubmissionReceipt } from './SubmissionReceipt';

/** A submission that the server holds and the teacher has not released. */
export function ReceivedResult({ submission }: { submission: SubmissionDocument }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { answers, held, score } = submission;
  const responses = Object.fromEntries(
    answers.map(({ questionId, response }) => [questionId, response]),
  );
  return (
    <SubmissionReceipt
      status="received"
      submission={{ ...submission, responses }}
      footer={<RetryFooter submission={submission} />}
    >
      {held && <Notice tone="warning" message={t('classroom.result.held')} />}
      {score !== null && (
        <Notice
          message={t('classroom.result.previousScore', { score: formatPercent(score, language) })}
        />
      )}
    </SubmissionReceipt>
  );
}
