import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { isDeletionConfirmed } from '../../../domain/account/deletionConfirmation';
import { AdultOnlyScreen } from '../../components/account/AdultOnlyScreen';
import { DeletionImpactSections } from '../../components/account/DeletionImpactSections';
import { FooterHint } from '../../components/account/FooterHint';
import { CurrentPasswordField } from '../../components/auth/CurrentPasswordField';
import { Button, Card, ErrorNotice, QueryContent, Screen, Text } from '../../components/ui';
import { FormTextField } from '../../components/ui/FormTextField';
import { useDeletionImpact } from '../../hooks/account/useDeletionImpact';
import { useRecentLoginAction } from '../../hooks/account/useRecentLoginAction';
import { useAccount, useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/useTranslation';

function DeleteAccountForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteAccount } = useSession();
  const impactQuery = useDeletionImpact();
  const deletion = useRecentLoginAction(() => deleteAccount());
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(
      z.object({
        confirmation: z.string().refine(isDeletionConfirmed),
        currentPassword: deletion.currentPasswordSchema,
      }),
    ),
    defaultValues: { confirmation: '', currentPassword: '' },
  });
  const isConfirmed = isDeletionConfirmed(useWatch({ control, name: 'confirmation' }));
  const submitForm = handleSubmit((values) => deletion.run(values));

  return (
    <Screen
      title={t('account.deletion.title')}
      gap="md"
      footer={
        impactQuery.data && (
          <>
            <ErrorNotice error={deletion.error} />
            {!isConfirmed && <FooterHint message={t('account.deletion.confirmationMissing')} />}
            <Button
              variant="destructive"
              label={t('account.deletion.action')}
              disabled={!isConfirmed}
              // A cached list of classes and children may be outdated until its refetch ends.
              isBusy={deletion.isPending || impactQuery.isFetching}
              onPress={submitForm}
            />
          </>
        )
      }
    >
      <Card>
        <Text role="heading" aria-level={2} variant="heading" color="danger">
          {t('account.deletion.heading')}
        </Text>
        <Text color="textBody">{t('account.deletion.message')}</Text>
      </Card>
      <QueryContent query={impactQuery}>
        {(impact) => (
          <>
            <DeletionImpactSections
              impact={impact}
              onOpenClass={(classId) => navigation.navigate('ClassMembers', { classId })}
              onOpenChild={(childId) => navigation.navigate('Child', { childId })}
            />
            <FormTextField
              control={control}
              name="confirmation"
              label={t('account.deletion.confirmationLabel')}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
            />
          </>
        )}
      </QueryContent>
      {deletion.isPasswordRequired && (
        <CurrentPasswordField control={control} onSubmit={submitForm} />
      )}
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdult = useAccount().kind === 'adult';
  return isAdult ? <DeleteAccountForm /> : <AdultOnlyScreen title={t('account.deletion.title')} />;
}
