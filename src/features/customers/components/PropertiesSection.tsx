import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, Note, QueryView, SectionHeader} from '../../../shared/components';
import {PropertyListCard, useProperties} from '../../properties';

interface PropertiesSectionProps {
  customerId: string;
  isEditable: boolean;
}

export function PropertiesSection({
  customerId,
  isEditable,
}: PropertiesSectionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useProperties(customerId);
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('customers.detail.addProperty'),
    onPress: () => navigation.navigate('PropertyEdit', {ownerId: customerId}),
  };

  return (
    <>
      <SectionHeader
        title={t('customers.detail.properties')}
        action={isEditable ? addAction : undefined}
      />
      <QueryView isCompact query={query}>
        {properties =>
          properties.length > 0 ? (
            <PropertyListCard properties={properties} />
          ) : (
            <Card>
              <Note
                icon="home-outline"
                text={t('customers.detail.noProperties')}
              />
            </Card>
          )
        }
      </QueryView>
    </>
  );
}
