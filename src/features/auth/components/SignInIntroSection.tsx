import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../../shared/components';
import {useHasLargeText} from '../../../shared/hooks/useFontScale';
import {spacing} from '../../../theme';

const BENEFITS = [
  {key: 'price', icon: 'pricetag-outline'},
  {key: 'tracking', icon: 'navigate-outline'},
  {key: 'contracts', icon: 'shield-checkmark-outline'},
] as const;

export function SignInIntroSection() {
  const {t} = useTranslation();
  const hasLargeText = useHasLargeText();
  const headline = t('auth.signIn.headline');

  return (
    <View style={styles.section}>
      <Text
        role="heading"
        variant="hero"
        color="onHeader"
        style={styles.headline}>
        {hasLargeText ? headline.replace('\n', ' ') : headline}
      </Text>
      {BENEFITS.map(({key, icon}) => (
        <View key={key} style={styles.benefit}>
          <Icon name={icon} color="headerAccent" />
          <Text color="onHeader" style={styles.benefitText}>
            {t(`auth.signIn.benefits.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
  headline: {
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.7,
    marginBottom: spacing.sm,
  },
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  benefitText: {flex: 1},
});
