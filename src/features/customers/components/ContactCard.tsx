import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CustomerRead} from '../../../services/api';
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  Note,
  Text,
} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {spacing} from '../../../theme';

interface ContactCardProps {
  customer: CustomerRead;
}

export function ContactCard({
  customer: {name, phone, email},
}: ContactCardProps) {
  const {t} = useTranslation();
  const {formatPhone} = useFormatters();
  const {openDialer, composeSms} = useExternalLinks();

  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={name} size="large" />
        <View style={styles.text}>
          <Text role="heading" variant="title">
            {name || t('customers.unnamed')}
          </Text>
          <Text color="secondaryText" selectable>
            {formatPhone(phone)}
          </Text>
        </View>
      </View>
      {email !== null && <Note icon="mail-outline" text={email} />}
      {phone !== '' && (
        <ButtonRow>
          <Button
            variant="tinted"
            icon="call-outline"
            label={t('common.call')}
            onPress={() => openDialer(phone)}
          />
          <Button
            variant="tinted"
            icon="chatbubble-outline"
            label={t('customers.detail.message')}
            onPress={() => composeSms(phone, '')}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  text: {flex: 1},
});
