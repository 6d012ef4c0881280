import { useFocusEffect } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MembershipDocument } from '../../../../domain/classroom/documents';
import { JoinCodePanel } from '../../../components/classroom/JoinCodePanel';
import { Button, ConfirmDialog, ErrorNotice, HeroPanel, Notice } from '../../../components/ui';
import { useClass } from '../../../hooks/classroom/useClass';
import { useClassMutation } from '../../../hooks/classroom/useClassMutation';
import { useShareMessage } from '../../../hooks/classroom/useShareMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useDependencies } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { createJoinLink } from '../../../navigation/routePaths';

function RegenerateDialog({
  classId,
  onClose,
}: {
  classId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const regenerateCode = useClassMutation('regenerateCode');

  async function confirmRegeneration(): Promise<void> {
    const result = await regenerateCode.run({ classId });
    if (result.ok) onClose();
  }

  return (
    <ConfirmDialog
      title={t('classroom.code.regenerateTitle')}
      message={t('classroom.code.regenerateMessage')}
      error={regenerateCode.error}
      actions={[
        {
          label: t('classroom.code.regenerateConfirm'),
          isBusy: regenerateCode.isPending,
          onPress: confirmRegeneration,
        },
      ]}
      onCancel={onClose}
    />
  );
}

/** The join code with Share and Regenerate. An archived class has no code. */
export function ClassInvitation({
  membership,
}: {
  membership: MembershipDocument;
}): ReactElement | null {
  const { t } = useTranslation();
  const { webUrl } = useDependencies();
  const isOnline = useIsOnline();
  const { classId, className, classArchived } = membership;
  const { data: classroom, error, refetch } = useClass(classId);
  const shareMessage = useShareMessage();
  const [copiedCode, setCopiedCode] = useState<string | null>(null);
  const [isRegenerating, setIsRegenerating] = useState(false);
  const joinCode = classroom?.joinCode;

  // Clears the "copied" notice when the screen loses focus.
  useFocusEffect(useCallback(() => () => setCopiedCode(null), []));

  async function shareInvitation(code: string): Promise<void> {
    const link = createJoinLink(webUrl, code);
    const result = await shareMessage.run(
      t('classroom.code.invitation', { className, code, link }),
    );
    setCopiedCode(result.ok && result.value === 'clipboard' ? code : null);
  }

  if (classArchived) return null;
  if (error)
    return <ErrorNotice error={error} action={{ label: t('common.retry'), onPress: refetch }} />;
  if (!joinCode) {
    return (
      <HeroPanel role="progressbar" aria-label={t('common.loading')} style={styles.skeleton} />
    );
  }
  return (
    <>
      <JoinCodePanel joinCode={joinCode} joinLink={createJoinLink(webUrl, joinCode)}>
        <Button
          grow
          variant="heroPrimary"
          size="compact"
          icon={Share}
          label={t('common.share')}
          onPress={() => shareInvitation(joinCode)}
        />
        <Button
          grow
          variant="heroSecondary"
          size="compact"
          icon={RefreshCw}
          label={t('classroom.code.regenerate')}
          disabled={!isOnline}
          onPress={() => setIsRegenerating(true)}
        />
      </JoinCodePanel>
      {copiedCode === joinCode && <Notice tone="success" message={t('classroom.code.copied')} />}
      <ErrorNotice error={shareMessage.error} />
      {isRegenerating && (
        <RegenerateDialog classId={classId} onClose={() => setIsRegenerating(false)} />
      )}
    </>
  );
}

// The height of the loaded panel, so that the quizzes do not move when the code arrives.
const styles = StyleSheet.create({ skeleton: { height: 168 } });
