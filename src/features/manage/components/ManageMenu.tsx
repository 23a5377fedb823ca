import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import type {FirmOverview} from '../../../services/api';
import {Badge, ListCard, Row, SectionHeader} from '../../../shared/components';
import {MENU_GROUPS, type MenuItem} from '../menu';

interface ManageMenuProps {
  overview: FirmOverview | undefined;
}

export function ManageMenu({overview}: ManageMenuProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function renderBadge({badge}: MenuItem) {
    const count = badge && overview?.[badge.counter];
    return count ? (
      <Badge
        label={t(`manage.badges.${badge.counter}`, {count})}
        tone={badge.tone}
      />
    ) : null;
  }

  return MENU_GROUPS.map(group => (
    <Fragment key={group.name}>
      <SectionHeader title={t(`manage.groups.${group.name}`)} />
      <ListCard>
        {group.items.map(item => (
          <Row
            key={item.route}
            icon={item.icon}
            title={t(item.titleKey)}
            trailing={renderBadge(item)}
            onPress={() => navigation.navigate(item.route)}
          />
        ))}
      </ListCard>
    </Fragment>
  ));
}
