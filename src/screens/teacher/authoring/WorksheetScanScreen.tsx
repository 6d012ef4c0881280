import { StackActions, useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { ScanGuide } from '../../../components/authoring/ScanGuide';
import { ScanProgress } from '../../../components/authoring/ScanProgress';
import { Button, ErrorNotice, Notice, Screen, Text } from '../../../components/ui';
import { useAppendQuestions } from '../../../hooks/authoring/useAppendQuestions';
import { useOpenQuestionEditor } from '../../../hooks/authoring/useQuestionEditor';
import { useWorksheetScan } from '../../../hooks/authoring/useWorksheetScan';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSystemLinks } from '../../../hooks/useSystemLinks';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RouteProps } from '../../../navigation/routes';
import type { PhotoSource } from '../../../services/worksheets/scanFlow';
import { DraftLoader, type DraftProps } from './DraftLoader';

function WorksheetScanner({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const { openAppSettings } = useSystemLinks();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const quizId = draft.quiz.id;
  const appendQuestions = useAppendQuestions(draft);
  const openEditor = useOpenQuestionEditor(quizId);
  const { status, error, startScan, cancelScan } = useWorksheetScan();
  const header = { title: t('authoring.scan.title'), subtitle: draft.className };

  async function scanPhoto(source: PhotoSource): Promise<void> {
    const questions = await startScan(source);
    if (questions.length > 0 && (await appendQuestions(questions))) {
      navigation.dispatch(StackActions.replace('DraftReview', { quizId }));
    }
  }

  function openManualEntry(): void {
    openEditor();
    navigation.dispatch(StackActions.popTo('QuizBuilder', { quizId }));
  }

  if (status === 'resizing' || status === 'extracting') {
    return (
      <Screen
        {...header}
        footer={<Button variant="secondary" label={t('common.cancel')} onPress={cancelScan} />}
      >
        <ScanProgress stage={status} />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <>
          {!isOnline && (
            <Text variant="caption" color="textBody" align="center">
              {t('common.needsConnection')}
            </Text>
          )}
          <Button
            icon={Camera}
            label={t(
              status === 'no_questions' ? 'authoring.scan.retake' : 'authoring.scan.takePhoto',
            )}
            disabled={!isOnline}
            onPress={() => scanPhoto('camera')}
          />
          <Button
            variant="secondary"
            icon={Images}
            label={t('authoring.scan.choosePicture')}
            disabled={!isOnline}
            onPress={() => scanPhoto('library')}
          />
        </>
      }
    >
      <ErrorNotice error={error ?? draft.storageError} />
      {status === 'no_questions' && (
        <Notice tone="danger" message={t('authoring.scan.noQuestions')} />
      )}
      {status === 'denied' && (
        <Notice
          tone="warning"
          icon={CameraOff}
          message={t('authoring.scan.denied')}
          action={{
            label: t('authoring.scan.openSettings'),
            onPress: openAppSettings,
          }}
        />
      )}
      {(status === 'denied' || status === 'no_questions' || error !== null) && (
        <Button
          variant="secondary"
          size="compact"
          icon={Pencil}
          label={t('authoring.scan.writeManually')}
          onPress={openManualEntry}
        />
      )}
      <ScanGuide />
    </Screen>
  );
}

export function WorksheetScanScreen({ route }: RouteProps<'WorksheetScan'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftLoader
      quizId={route.params.quizId}
      title={t('authoring.scan.title')}
      editableView={WorksheetScanner}
    />
  );
}
