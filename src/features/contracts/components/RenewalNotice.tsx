import {useTranslation} from 'react-i18next';
import type {ContractRead} from '../../../services/api';
import {Notice} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useStackNavigation} from '../../../shared/navigation';
import {useCurrentUser} from '../../auth';

interface RenewalNoticeProps {
  contract: ContractRead;
}

export function RenewalNotice({contract}: RenewalNoticeProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {formatDate} = useFormatters();
  const {firm} = useFirmConfig();
  const {openDialer} = useExternalLinks();
  const isCustomer = useCurrentUser().role === 'customer';
  const {renewalId, isEnding, status} = contract;

  if (renewalId) {
    return (
      <Notice
        tone="success"
        icon="refresh"
        message={t('contracts.detail.renewed')}
        action={{
          label: t('contracts.detail.viewRenewal'),
          onPress: () =>
            navigation.push('ContractDetail', {contractId: renewalId}),
        }}
      />
    );
  }
  if (!isEnding && status !== 'expired') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="hourglass-outline"
      title={
        isEnding
          ? t('contracts.detail.ending', {date: formatDate(contract.endDate)})
          : undefined
      }
      message={t(
        `contracts.detail.${isCustomer ? 'callToRenew' : 'notRenewed'}`,
      )}
      action={
        isCustomer
          ? {label: t('common.call'), onPress: () => openDialer(firm.phone)}
          : undefined
      }
    />
  );
}
