import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {UserRead} from '../../../services/api';
import {
  Avatar,
  Badge,
  Text,
  Touchable,
  WrappingRow,
} from '../../../shared/components';
import {spacing} from '../../../theme';
import {ROLE_STYLES} from '../utils/role.utils';

interface UserRowProps {
  user: UserRead;
  onPress: () => void;
}

/** The email identifies the account, so it has a full line below the name and the role. */
export function UserRow({user: {name, email, role}, onPress}: UserRowProps) {
  const {t} = useTranslation();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Avatar name={name} />
      <View style={styles.text}>
        <WrappingRow
          trailing={
            <Badge
              tone={ROLE_STYLES[role].tone}
              label={t(`staff.roles.${role}.name`)}
            />
          }>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name || t('staff.list.unnamed')}
          </Text>
        </WrappingRow>
        <Text variant="caption">{email ?? t('staff.list.noEmail')}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
