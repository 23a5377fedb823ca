import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';
import {IconButton} from '../ui/IconButton';
import {SegmentedProgress} from '../ui/SegmentedProgress';
import {Text} from '../ui/Text';
import {
  HEADER_TEXT_COLORS,
  HeaderContainer,
  type HeaderVariant,
} from './HeaderContainer';

interface BackHeaderProps {
  title: string;
  variant?: HeaderVariant;
  caption?: string;
  accessory?: ReactNode;
  step?: {current: number; total: number};
  backAction?: 'back' | 'close';
  onBack?: () => void;
  children?: ReactNode;
}

export function BackHeader({
  title,
  variant = 'surface',
  caption,
  accessory,
  step,
  backAction = 'back',
  onBack,
  children,
}: BackHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const textColors = HEADER_TEXT_COLORS[variant];
  const captionText = step ? t('common.step', step) : caption;

  return (
    <HeaderContainer variant={variant} contentStyle={styles.content}>
      <View style={styles.bar}>
        <IconButton
          icon={backAction === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${backAction}`)}
          color={textColors.title}
          onPress={onBack ?? navigation.goBack}
        />
        <Text
          role="heading"
          variant="heading"
          color={textColors.title}
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
        {captionText ? (
          <Text variant="caption" color={textColors.caption}>
            {captionText}
          </Text>
        ) : null}
        {accessory}
      </View>
      {step && (
        <View style={styles.progress}>
          <SegmentedProgress {...step} />
        </View>
      )}
      {children ? <View style={styles.children}>{children}</View> : null}
    </HeaderContainer>
  );
}

const styles = StyleSheet.create({
  content: {paddingVertical: 2},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: -spacing.md,
  },
  title: {flex: 1, marginRight: spacing.sm, marginVertical: 6},
  progress: {paddingTop: 2, paddingBottom: 10},
  children: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
