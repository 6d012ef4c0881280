import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CLASS_ENDPOINTS } from '../../../domain/api/classEndpoints';
import { normalizeJoinCode } from '../../../domain/classroom/joinCode';
import { ClassFormScreen } from '../../components/classroom/ClassFormScreen';
import { JoiningMemberField } from '../../components/classroom/JoiningMemberField';
import { ConfirmDialog, Notice, TextField } from '../../components/ui';
import { useJoinClass } from '../../hooks/classroom/useJoinClass';
import { useAccount } from '../../hooks/useSession';
import { useFieldErrorMessage } from '../../i18n/useErrorMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { goBackOrHome } from '../../navigation/goBackOrHome';
import type { RouteProps } from '../../navigation/routes';
import { FONT_FAMILIES } from '../../theme';
import { AddChildSheet } from '../common/family/AddChildSheet';

export function JoinClassScreen({ navigation, route }: RouteProps<'JoinClass'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const getFieldErrorMessage = useFieldErrorMessage();
  const isFromLink = Boolean(route.params?.code);
  const { members, isLoadingMembers, canAddChild, selectedMember, selectMember, joinClass } =
    useJoinClass({ isFromLink });
  const [isAddingChild, setIsAddingChild] = useState(false);
  const [joinedChild, setJoinedChild] = useState<{ name: string; className: string } | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(CLASS_ENDPOINTS.joinClass.input),
    values: { code: normalizeJoinCode(route.params?.code ?? '') },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'code' });
  const isCodeUnknown = joinClass.error === 'code_not_found';
  const isActiveAccountSelected = selectedMember?.userId === account.userId;
  const hasMemberField = canAddChild || members.length > 1;
  const isMemberMissing = formState.isSubmitted && !selectedMember;

  const submitForm = handleSubmit(async ({ code }) => {
    if (!selectedMember) return;
    const result = await joinClass.run({ userId: selectedMember.userId, code });
    if (!result.ok || !navigation.isFocused()) return;
    const { classId, className } = result.value;
    if (isActiveAccountSelected) navigation.replace('ClassDetail', { classId });
    else setJoinedChild({ name: selectedMember.name, className });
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
      message={
        hasMemberField
          ? t('classroom.join.familyMessage')
          : t('classroom.join.message', { name: account.name })
      }
      error={isCodeUnknown ? null : joinClass.error}
      isSubmitting={joinClass.isPending || isLoadingMembers}
      onSubmit={submitForm}
    >
      {hasMemberField && (
        <JoiningMemberField
          members={members}
          activeUserId={account.userId}
          selectedUserId={selectedMember?.userId}
          onSelect={selectMember}
          onAddChild={canAddChild ? () => setIsAddingChild(true) : undefined}
          error={isMemberMissing ? t('classroom.join.memberRequired') : undefined}
        />
      )}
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
        autoFocus={!isFromLink}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        fontSize={28}
        style={styles.code}
      />
      <AddChildSheet
        isOpen={isAddingChild}
        onAdded={selectMember}
        onClose={() => setIsAddingChild(false)}
      />
      {joinedChild && (
        <ConfirmDialog
          title={t('classroom.join.joinedTitle', joinedChild)}
          message={t('classroom.join.joinedMessage')}
          actions={[{ label: t('common.done'), onPress: () => goBackOrHome(navigation) }]}
          cancelLabel={t('classroom.join.joinAnother')}
          onCancel={() => setJoinedChild(null)}
        >
          <Notice message={t('account.family.switchHint')} />
        </ConfirmDialog>
      )}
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
