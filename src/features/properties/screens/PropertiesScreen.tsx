import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  BackHeader,
  ContentSkeleton,
  QueryView,
  Screen,
  Skeleton,
  SubmitButton,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {createStyleHook, radius} from '../../../theme';
import {NoPropertiesState} from '../components/NoPropertiesState';
import {PropertyListCard} from '../components/PropertyListCard';
import {PropertyMap} from '../components/PropertyMap';
import {useProperties} from '../hooks/useProperties';

const MAP_HEIGHT = 200;

export function PropertiesScreen({
  route,
  navigation,
}: ScreenProps<'Properties'>) {
  const ownerId = route.params?.ownerId;
  const {t} = useTranslation();
  const styles = useStyles();
  const query = useProperties(ownerId);
  const hasProperties = Boolean(query.data?.length);

  const handleAdd = () => navigation.navigate('PropertyEdit', {ownerId});

  return (
    <Screen
      header={<BackHeader title={t('properties.title')} />}
      onRefresh={query.refetch}
      footer={
        hasProperties && (
          <SubmitButton
            icon="add"
            label={t('properties.addProperty')}
            onPress={handleAdd}
          />
        )
      }>
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={MAP_HEIGHT} />
            <ContentSkeleton layout="rows" count={2} />
          </>
        }>
        {properties =>
          hasProperties ? (
            <>
              <PropertyMap properties={properties} style={styles.map} />
              <PropertyListCard properties={properties} ownerId={ownerId} />
            </>
          ) : (
            <NoPropertiesState onAdd={handleAdd} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    map: {
      height: MAP_HEIGHT,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
    },
  }),
);
