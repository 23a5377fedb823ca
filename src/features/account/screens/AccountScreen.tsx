import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard, Row, Screen, TitleHeader} from '../../../shared/components';
import {useCurrentUser, useOpenPublicPage} from '../../auth';
import {LanguageRow} from '../components/LanguageRow';
import {ProfileCard} from '../components/ProfileCard';
import {RequestDeletionButton} from '../components/RequestDeletionButton';
import {SignOutRow} from '../components/SignOutRow';

export function AccountScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useCurrentUser();
  const openPublicPage = useOpenPublicPage();

  return (
    <Screen header={<TitleHeader title={t('navigation.tabs.Account')} />}>
      <ProfileCard />
      {role === 'customer' && (
        <ListCard>
          <Row
            icon="home-outline"
            title={t('properties.title')}
            onPress={() => navigation.navigate('Properties')}
          />
          <Row
            icon="link-outline"
            title={t('customers.link.title')}
            onPress={() => navigation.navigate('LinkAccount')}
          />
        </ListCard>
      )}
      <ListCard>
        <LanguageRow />
        <Row
          icon="help-circle-outline"
          title={t('auth.publicPages.help')}
          onPress={() => openPublicPage('help')}
        />
        <Row
          icon="lock-closed-outline"
          title={t('auth.publicPages.privacy')}
          onPress={() => openPublicPage('privacy')}
        />
        <SignOutRow />
      </ListCard>
      <RequestDeletionButton />
    </Screen>
  );
}
