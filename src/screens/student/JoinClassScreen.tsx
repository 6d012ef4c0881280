import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CLASS_ENDPOINTS } from '../../../domain/api/classEndpoints';
import { normalizeJoinCode } from '../../../domain/classroom/joinCode';
import { ClassFormScreen } from '../../components/classroom/ClassFormScreen';
import { TextField } from '../../components/ui';
import { useClassMutation } from '../../hooks/classroom/useClassMutation';
import { useAccount } from '../../hooks/useSession';
import { useFieldErrorMessage } from '../../i18n/useErrorMessage';
import type { RouteProps } from '../../navigation/routes';
import { FONT_FAMILIES } from '../../theme';

export function JoinClassScreen({ navigation, route }: RouteProps<'JoinClass'>): ReactElement {
  const { t } = useTranslation();
  const { name } = useAccount();
  const getFieldErrorMessage = useFieldErrorMessage();
  const joinClass = useClassMutation('joinClass');
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(CLASS_ENDPOINTS.joinClass.input),
    values: { code: normalizeJoinCode(route.params?.code ?? '') },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'code' });
  const isCodeUnknown = joinClass.error === 'code_not_found';

  const submitForm = handleSubmit(async (values) => {
    const result = await joinClass.run(values);
    if (!result.ok || !navigation.isFocused()) return;
    navigation.replace('ClassDetail', { classId: result.value.classId });
  });

  function changeCode(text: string): void {
    if (joinClass.error) joinClass.reset();
    // Rewriting each keystroke duplicates characters on Android keyboards, so only a link is replaced.
    onChange(text.includes('/join/') ? normalizeJoinCode(text) : text);
  }

  return (
    <ClassFormScreen
      title={t('classroom.join.title')}
      heading={t('classroom.join.heading')}
      message={t('classroom.join.message', { name })}
      error={isCodeUnknown ? null : joinClass.error}
      isSubmitting={joinClass.isPending}
      onSubmit={submitForm}
    >
      <TextField
        label={t('classroom.code.label')}
        hint={t('classroom.join.hint')}
        error={
          isCodeUnknown
            ? t('errors.code_not_found')
            : getFieldErrorMessage(fieldState.error?.message)
        }
        value={value}
        onChangeText={changeCode}
        onSubmitEditing={submitForm}
        direction="ltr"
        autoFocus={!route.params?.code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        fontSize={28}
        style={styles.code}
      />
    </ClassFormScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONT_FAMILIES.latin.bold,
    letterSpacing: 4,
    textAlign: 'center',
  },
});
