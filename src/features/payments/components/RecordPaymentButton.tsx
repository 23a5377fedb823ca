import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ManualPaymentCreate} from '../../../services/api';
import {
  IconTile,
  ListCard,
  Note,
  SelectionRow,
  Sheet,
  SubmitButton,
} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useRecordManualPayment} from '../hooks/usePayments';
import type {AmountDue} from '../payments.types';
import {getTotal} from '../utils/amounts.utils';
import {PAYMENT_METHOD_ICONS} from './paymentMethods';

type ManualMethod = ManualPaymentCreate['method'];

const MANUAL_METHODS: ManualMethod[] = ['cash', 'transfer'];

export function RecordPaymentButton(amountDue: AmountDue) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const sheet = useDisclosure();
  const mutation = useRecordManualPayment();
  const [selectedMethod, setSelectedMethod] = useState<ManualMethod>('cash');

  const handleRecord = () =>
    mutation.mutate(
      {
        path: {id: amountDue.serviceRequest.id},
        body: {
          method: selectedMethod,
          extraChargeId: amountDue.extraCharge?.id,
        },
      },
      {onSuccess: sheet.close},
    );

  return (
    <>
      <SubmitButton
        variant="tinted"
        icon="cash-outline"
        label={t('payments.manual.action')}
        onPress={sheet.open}
        offlineMessage={null}
      />
      <Sheet
        title={t('payments.manual.title')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={
          <SubmitButton
            label={t('payments.manual.confirm', {
              amount: formatMoney(getTotal(amountDue)),
            })}
            onPress={handleRecord}
            isLoading={mutation.isPending}
            error={mutation.error}
          />
        }>
        <ListCard>
          {MANUAL_METHODS.map(method => (
            <SelectionRow
              key={method}
              role="radio"
              leading={<IconTile icon={PAYMENT_METHOD_ICONS[method]} />}
              title={t(`payments.manual.method.${method}`)}
              isSelected={method === selectedMethod}
              onPress={() => setSelectedMethod(method)}
            />
          ))}
        </ListCard>
        <Note
          icon="information-circle-outline"
          text={t('payments.manual.note')}
        />
      </Sheet>
    </>
  );
}
