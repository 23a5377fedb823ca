import {useTranslation} from 'react-i18next';
import type {Role, UserRead} from '../../../services/api';
import {Avatar, Badge, Row} from '../../../shared/components';
import type {Tone} from '../../../theme';

const ROLE_TONES: Record<Role, Tone> = {
  customer: 'neutral',
  engineer: 'info',
  dispatcher: 'indigo',
  manager: 'purple',
};

interface UserRowProps {
  user: UserRead;
  onPress: () => void;
}

export function UserRow({user: {name, email, role}, onPress}: UserRowProps) {
  const {t} = useTranslation();

  return (
    <Row
      leading={<Avatar name={name} />}
      title={name || t('staff.list.unnamed')}
      subtitle={email ?? t('staff.list.noEmail')}
      numberOfLines={1}
      trailing={
        <Badge tone={ROLE_TONES[role]} label={t(`staff.roles.${role}.name`)} />
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
