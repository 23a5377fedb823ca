import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {getErrorCode} from '../../../services/api';
import {
  BackHeader,
  Button,
  EmptyState,
  FormTextField,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useToast} from '../../../shared/hooks/useToast';
import type {ScreenProps} from '../../../shared/navigation';
import {useLinkAccount} from '../hooks/useCustomers';
import {extractLinkCode, hasLinkCodeLength} from '../utils/linkCode.utils';

function isInvalidCodeError(error: unknown): boolean {
  return getErrorCode(error) === 'invalid_link_code';
}

export function LinkAccountScreen({navigation}: ScreenProps<'LinkAccount'>) {
  const {t} = useTranslation();
  const {firm} = useFirmConfig();
  const {openDialer} = useExternalLinks();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const mutation = useLinkAccount();
  const codeSchema = z
    .string()
    .transform(extractLinkCode)
    .refine(hasLinkCodeLength, t('customers.link.invalidLength'));
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(z.object({code: codeSchema})),
    defaultValues: {code: ''},
  });

  function handleSuccess() {
    showToast(t('customers.link.success'));
    navigation.popTo('Tabs', {screen: 'Home'});
  }

  function handleError(error: unknown) {
    if (isInvalidCodeError(error)) {
      setError('code', {message: getErrorMessage(error)});
    }
  }

  const handleLink = handleSubmit(body =>
    mutation.mutate({body}, {onSuccess: handleSuccess, onError: handleError}),
  );

  return (
    <Screen
      header={<BackHeader title={t('customers.link.title')} />}
      footer={
        <SubmitButton
          label={t('customers.link.submit')}
          onPress={handleLink}
          isLoading={mutation.isPending}
          error={isInvalidCodeError(mutation.error) ? null : mutation.error}
        />
      }>
      <EmptyState
        isCompact
        illustration="requests"
        title={t('customers.link.heading')}
        message={t('customers.link.explanation')}
      />
      <FormTextField
        control={control}
        name="code"
        label={t('customers.link.code')}
        placeholder="ABCD-2345"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="done"
        // A code works once, so a second call would report it as invalid.
        onSubmitEditing={mutation.isPending ? undefined : handleLink}
      />
      <Button
        variant="link"
        icon="call-outline"
        label={t('customers.link.callOffice')}
        onPress={() => openDialer(firm.phone)}
      />
    </Screen>
  );
}
