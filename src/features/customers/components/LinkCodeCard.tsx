import {useTranslation} from 'react-i18next';
import type {CustomerRead, LinkCodeRead} from '../../../services/api';
import {Card, IconTile, Row, SubmitButton} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useCreateLinkCode} from '../hooks/useCustomers';

interface LinkCodeCardProps {
  customer: CustomerRead;
}

export function LinkCodeCard({
  customer: {id, phone, locale},
}: LinkCodeCardProps) {
  const {t} = useTranslation();
  const {firm} = useFirmConfig();
  const {formatDate} = useFormatters();
  const {composeSms} = useExternalLinks();
  const {mutate, data: linkCode, isPending, error} = useCreateLinkCode();

  function sendCode({code}: LinkCodeRead) {
    composeSms(
      phone,
      t('customers.linkCode.sms', {lng: locale, firm: firm.name, code}),
    );
  }

  function handlePress() {
    if (linkCode) {
      sendCode(linkCode);
    } else {
      mutate({path: {id}}, {onSuccess: sendCode});
    }
  }

  return (
    <Card>
      <Row
        leading={
          <IconTile
            icon="link-outline"
            tone={linkCode ? 'success' : 'warning'}
          />
        }
        title={
          linkCode
            ? t('customers.linkCode.code', {code: linkCode.code})
            : t('customers.linkCode.title')
        }
        subtitle={
          linkCode
            ? t('customers.linkCode.validity', {
                date: formatDate(linkCode.expiresAt, 'weekdayDayMonthLong'),
              })
            : t('customers.linkCode.explanation')
        }
      />
      <SubmitButton
        variant="tinted"
        label={t(
          linkCode ? 'customers.linkCode.sendAgain' : 'customers.linkCode.send',
        )}
        onPress={handlePress}
        isLoading={isPending}
        error={error}
        offlineMessage={null}
      />
    </Card>
  );
}
