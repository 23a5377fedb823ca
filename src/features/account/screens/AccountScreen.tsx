import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {APP_VERSION} from '../../../config/app';
import {
  ListCard,
  Row,
  Screen,
  Text,
  TitleHeader,
} from '../../../shared/components';
import {useCurrentUser} from '../../auth';
import {LanguageRow} from '../components/LanguageRow';
import {ProfileCard} from '../components/ProfileCard';
import {RequestDeletionButton} from '../components/RequestDeletionButton';
import {SignOutRow} from '../components/SignOutRow';
import {SupportCard} from '../components/SupportCard';

export function AccountScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCustomer = useCurrentUser().role === 'customer';

  return (
    <Screen header={<TitleHeader title={t('navigation.tabs.Account')} />}>
      <ProfileCard />
      <ListCard>
        {isCustomer && (
          <Row
            icon="home-outline"
            title={t('properties.title')}
            onPress={() => navigation.navigate('Properties')}
          />
        )}
        {isCustomer && (
          <Row
            icon="link-outline"
            title={t('customers.link.title')}
            onPress={() => navigation.navigate('LinkAccount')}
          />
        )}
        <LanguageRow />
      </ListCard>
      <SupportCard />
      <ListCard>
        <SignOutRow />
      </ListCard>
      <RequestDeletionButton />
      <Text variant="caption" align="center">
        {t('account.version', {version: APP_VERSION})}
      </Text>
    </Screen>
  );
}
