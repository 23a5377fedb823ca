import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, Note, QueryView, SectionHeader} from '../../../shared/components';
import {useCurrentUser} from '../../auth';
import {ContractCard, useContracts} from '../../contracts';

interface ContractsSectionProps {
  customerId: string;
  isEditable: boolean;
}

export function ContractsSection({
  customerId,
  isEditable,
}: ContractsSectionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canAdd = useCurrentUser().role === 'manager' && isEditable;
  const query = useContracts({customerId});
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('customers.detail.addContract'),
    onPress: () => navigation.navigate('ContractEdit', {customerId}),
  };

  return (
    <>
      <SectionHeader
        title={t('customers.detail.contracts')}
        action={canAdd ? addAction : undefined}
      />
      <QueryView isCompact query={query}>
        {contracts =>
          contracts.length > 0 ? (
            contracts.map(contract => (
              <ContractCard key={contract.id} contract={contract} />
            ))
          ) : (
            <Card>
              <Note
                icon="shield-checkmark-outline"
                text={t('customers.detail.noContracts')}
              />
            </Card>
          )
        }
      </QueryView>
    </>
  );
}
