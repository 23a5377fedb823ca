import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ContentSkeleton,
  IconTile,
  QueryView,
  Row,
  SectionHeader,
} from '../../../shared/components';
import {RequestCard, type useServiceRequests} from '../../requests';

interface ActiveRequestsSectionProps {
  query: ReturnType<typeof useServiceRequests>;
}

export function ActiveRequestsSection({query}: ActiveRequestsSectionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader
        title={t('home.activeRequests')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('Tabs', {screen: 'Requests'}),
        }}
      />
      <QueryView
        query={query}
        isCompact
        skeleton={<ContentSkeleton layout="cards" count={1} />}>
        {({pages: [{items}]}) =>
          items.length > 0 ? (
            items.map(item => (
              <RequestCard key={item.id} serviceRequest={item} />
            ))
          ) : (
            <Card>
              <Row
                leading={<IconTile icon="snow-outline" tone="success" />}
                title={t('home.noActiveRequests')}
                subtitle={t('home.noActiveRequestsHint')}
              />
            </Card>
          )
        }
      </QueryView>
    </>
  );
}
