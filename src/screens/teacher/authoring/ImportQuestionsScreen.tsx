import { StackActions, useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ErrorNotice, Notice, Screen, Text, TextField } from '../../../components/ui';
import { useQuestionImport } from '../../../hooks/authoring/useQuestionImport';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RouteProps } from '../../../navigation/routes';
import { DraftLoader, type DraftProps } from './DraftLoader';
import { ImportSelection } from './ImportSelection';

function ImportForm({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quizId = draft.quiz.id;
  const questionImport = useQuestionImport(quizId);
  const { result, refusal } = questionImport;

  function openReview(): void {
    if (!result?.isFromFile) questionImport.changeText('');
    navigation.dispatch(StackActions.popTo('DraftReview', { quizId }));
  }

  if (result)
    return (
      <ImportSelection
        draft={draft}
        result={result}
        onBack={questionImport.clearResult}
        onAdded={openReview}
      />
    );
  return (
    <Screen
      title={t('authoring.import.title')}
      subtitle={draft.className}
      gap="md"
      footer={
        <>
          <ErrorNotice error={questionImport.fileError} />
          {refusal && (
            <Notice
              tone="danger"
              message={t(
                refusal === 'empty'
                  ? 'authoring.import.textRequired'
                  : `authoring.import.reasons.${refusal}`,
              )}
            />
          )}
          <Button label={t('authoring.import.read')} onPress={questionImport.importText} />
        </>
      }
    >
      <Text color="textBody">{t('authoring.import.intro')}</Text>
      <Button
        variant="secondary"
        icon={FileUp}
        label={t('authoring.import.chooseFile')}
        isBusy={questionImport.isReadingFile}
        onPress={questionImport.importFile}
      />
      <TextField
        multiline
        label={t('authoring.import.text')}
        placeholder={t('authoring.import.example')}
        value={questionImport.text}
        onChangeText={questionImport.changeText}
        autoCorrect={false}
        autoCapitalize="none"
        style={styles.input}
      />
    </Screen>
  );
}

export function ImportQuestionsScreen({ route }: RouteProps<'ImportQuestions'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftLoader
      quizId={route.params.quizId}
      title={t('authoring.import.title')}
      editableView={ImportForm}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 220, maxHeight: 280 } });
