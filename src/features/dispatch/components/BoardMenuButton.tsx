import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton, ListCard, Row, Sheet} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';

const MENU_ITEMS = [
  {route: 'TimeOff', icon: 'calendar-outline'},
  {route: 'UnpaidCharges', icon: 'cash-outline'},
  {route: 'Customers', icon: 'person-outline'},
] as const;

export function BoardMenuButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const title = t('dispatch.menu.title');

  return (
    <>
      <IconButton
        variant="tinted"
        icon="menu"
        label={title}
        onPress={sheet.open}
      />
      <Sheet title={title} isOpen={sheet.isOpen} onClose={sheet.close}>
        <ListCard>
          {MENU_ITEMS.map(({route, icon}) => (
            <Row
              key={route}
              icon={icon}
              title={t(`dispatch.menu.${route}.title`)}
              subtitle={t(`dispatch.menu.${route}.description`)}
              onPress={() => {
                sheet.close();
                navigation.navigate(route);
              }}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
