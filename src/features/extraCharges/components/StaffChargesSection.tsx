import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ServiceRequestDetail} from '../../../services/api';
import {ListCard, Row, SectionHeader} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useCurrentUser} from '../../auth';
import {isChargeDue} from '../../payments';
import {summarizeLines} from '../utils/extraCharges.utils';
import {DueChargeSection} from './DueChargeSection';
import {ChargeStatusBadge} from './ChargeStatusBadge';

interface StaffChargesSectionProps {
  serviceRequest: ServiceRequestDetail;
}

export function StaffChargesSection({
  serviceRequest,
}: StaffChargesSectionProps) {
  const {
    id: requestId,
    status,
    extraCharges,
    hasCustomerAccount,
  } = serviceRequest;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useCurrentUser();
  const {formatMoney} = useFormatters();
  const closedCharges = extraCharges.filter(charge => !isChargeDue(charge));
  const canPropose = role === 'engineer' && status === 'in_progress';

  return (
    <>
      {extraCharges.filter(isChargeDue).map(charge => (
        <DueChargeSection
          key={charge.id}
          serviceRequest={serviceRequest}
          extraCharge={charge}
        />
      ))}
      {(closedCharges.length > 0 || canPropose) && (
        <>
          <SectionHeader title={t('extraCharges.partsAndLabour')} />
          <ListCard>
            {closedCharges.map(charge => (
              <Row
                key={charge.id}
                title={formatMoney(charge.total)}
                subtitle={summarizeLines(charge)}
                trailing={<ChargeStatusBadge extraCharge={charge} />}
              />
            ))}
            {canPropose && (
              <Row
                icon="add"
                title={t('extraCharges.propose.action')}
                titleColor="primary"
                hasChevron={false}
                onPress={() =>
                  navigation.navigate('ProposeCharge', {
                    requestId,
                    hasCustomerAccount,
                  })
                }
              />
            )}
          </ListCard>
        </>
      )}
    </>
  );
}
