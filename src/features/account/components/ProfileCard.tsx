import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Button, Card, Note, Text} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {spacing} from '../../../theme';
import {useCurrentUser} from '../../auth';

export function ProfileCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {firm} = useFirmConfig();
  const {formatDate, formatPhone} = useFormatters();
  const {name, phone, email, role, createdAt} = useCurrentUser();

  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={name} size="large" />
        <View style={styles.text}>
          <Text variant="title">{name}</Text>
          <Text variant="caption">
            {role === 'customer'
              ? t('account.customerSince', {
                  date: formatDate(createdAt, 'monthYear'),
                })
              : joinDetails(t(`staff.roles.${role}.name`), firm.name)}
          </Text>
        </View>
      </View>
      <Note icon="call-outline" text={formatPhone(phone)} />
      {email && <Note icon="mail-outline" text={email} />}
      <Button
        variant="tinted"
        icon="create-outline"
        label={t('account.editProfile')}
        onPress={() => navigation.navigate('ProfileEdit')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
