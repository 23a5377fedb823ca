import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FocusedStatusBar, Logo, Text} from '../../../shared/components';
import {createStyleHook, spacing} from '../../../theme';
import {PublicPageLinks} from '../components/PublicPageLinks';
import {SignInForm} from '../components/SignInForm';
import {SignInIllustration} from '../components/SignInIllustration';
import {SignInIntroSection} from '../components/SignInIntroSection';

export function SignInScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <FocusedStatusBar isLight />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo />
          <Text variant="title" color="onHeader">
            {t('auth.appName')}
          </Text>
        </View>
        <SignInIllustration />
        <SignInIntroSection />
        <SignInForm />
        <PublicPageLinks />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.header},
    content: {
      flexGrow: 1,
      paddingHorizontal: spacing.xxl,
      paddingTop: spacing.xxl,
      paddingBottom: spacing.xs,
    },
    brand: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  }),
);
