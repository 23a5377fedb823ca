import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextLink} from '../../../shared/components';
import {spacing} from '../../../theme';
import {useOpenPublicPage} from '../hooks/useOpenPublicPage';

export function PublicPageLinks() {
  const {t} = useTranslation();
  const openPublicPage = useOpenPublicPage();

  return (
    <View style={styles.links}>
      <TextLink
        label={t('auth.publicPages.help')}
        color="onHeaderSecondary"
        onPress={() => openPublicPage('help')}
      />
      <TextLink
        label={t('auth.publicPages.privacy')}
        color="onHeaderSecondary"
        onPress={() => openPublicPage('privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    marginTop: spacing.sm,
    paddingVertical: spacing.md,
  },
});
