import {useTranslation} from 'react-i18next';
import {
  ListCard,
  SectionHeader,
  SelectionRow,
} from '../../../shared/components';

interface PaymentChoiceSectionProps {
  isPaidOnSite: boolean;
  onChange: (isPaidOnSite: boolean) => void;
}

export function PaymentChoiceSection({
  isPaidOnSite,
  onChange,
}: PaymentChoiceSectionProps) {
  const {t} = useTranslation();

  return (
    <>
      <SectionHeader title={t('booking.payment.title')} />
      <ListCard>
        <SelectionRow
          role="radio"
          icon="link-outline"
          title={t('booking.payment.link')}
          subtitle={t('booking.payment.linkHint')}
          isSelected={!isPaidOnSite}
          onPress={() => onChange(false)}
        />
        <SelectionRow
          role="radio"
          icon="cash-outline"
          title={t('serviceTypes.builtIn.pay_on_site')}
          subtitle={t('booking.payment.onSiteHint')}
          isSelected={isPaidOnSite}
          onPress={() => onChange(true)}
        />
      </ListCard>
    </>
  );
}
