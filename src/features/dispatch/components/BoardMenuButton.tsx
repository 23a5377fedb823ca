import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  IconButton,
  IconTile,
  ListCard,
  Row,
  Sheet,
} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';

const MENU_ITEMS = [
  {route: 'TimeOff', icon: 'calendar-outline', tone: 'purple'},
  {route: 'UnpaidCharges', icon: 'cash-outline', tone: 'success'},
  {route: 'Customers', icon: 'person-outline', tone: 'info'},
] as const;

export function BoardMenuButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const title = t('dispatch.menu.title');

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="primary"
        label={title}
        onPress={sheet.open}
      />
      <Sheet title={title} isOpen={sheet.isOpen} onClose={sheet.close}>
        <ListCard>
          {MENU_ITEMS.map(({route, icon, tone}) => (
            <Row
              key={route}
              leading={<IconTile icon={icon} tone={tone} />}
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
