import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import Svg, {Circle, Path} from 'react-native-svg';
import {usePlatformServices} from '../../../services/platform';
import {spacing, useTheme} from '../../../theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {FadeInView} from '../ui/FadeInView';
import {Text} from '../ui/Text';
import {HeaderContainer} from './HeaderContainer';

const MARK_TO_SCREEN_HEIGHT_RATIO = 0.15;

interface SuccessHeroProps {
  title: string;
  subtitle?: string;
}

export function SuccessHero({title, subtitle}: SuccessHeroProps) {
  const {colors} = useTheme();
  const markSize = useSafeAreaFrame().height * MARK_TO_SCREEN_HEIGHT_RATIO;
  const {haptics} = usePlatformServices();
  useAnnouncement(title);

  useEffect(() => {
    haptics.trigger('success');
  }, [haptics]);

  return (
    <HeaderContainer
      variant="brand"
      contentStyle={[
        styles.content,
        {paddingTop: markSize / 2.5, paddingBottom: markSize / 3.5},
      ]}>
      <FadeInView initialScale={0.6} style={styles.mark}>
        <Svg
          aria-hidden
          width={markSize}
          height={markSize}
          viewBox="0 0 128 128">
          <Circle
            cx={64}
            cy={64}
            r={64}
            fill={colors.accentGreen}
            opacity={0.18}
          />
          <Circle cx={64} cy={64} r={46} fill={colors.accentGreen} />
          <Path
            d="M47 66l11 11 23-26"
            fill="none"
            stroke={colors.header}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </FadeInView>
      <Text role="heading" variant="display" color="onHeader" align="center">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="onHeaderSecondary" align="center">
          {subtitle}
        </Text>
      ) : null}
    </HeaderContainer>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: spacing.sm},
  mark: {marginBottom: spacing.lg},
});
