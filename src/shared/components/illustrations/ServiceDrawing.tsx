import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {radius, useTheme} from '../../../theme';
import {Icon} from '../ui/Icon';
import {SERVICE_DRAWINGS, type ServiceDrawingName} from './serviceDrawings';

interface ServiceDrawingProps {
  drawing: ServiceDrawingName;
}

export function ServiceDrawing({drawing}: ServiceDrawingProps) {
  const {colors, tones} = useTheme();
  const {tone, icon, detailPath} = SERVICE_DRAWINGS[drawing];
  const {foreground, background} = tones[tone];

  return (
    <View aria-hidden style={[styles.panel, {backgroundColor: background}]}>
      <View>
        <Svg
          width={78}
          height={48}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path
            d={detailPath}
            stroke={foreground}
            strokeWidth={2.4}
            opacity={0.6}
          />
          <Rect
            x={1}
            y={2}
            width={68}
            height={26}
            rx={7}
            fill={colors.onHeader}
            stroke={colors.header}
            strokeWidth={2}
          />
          <Path d="M10 21h50" stroke={colors.header} strokeWidth={2} />
          <Circle cx={11} cy={10} r={2} fill={colors.accentGreen} />
        </Svg>
        <View style={[styles.badge, {backgroundColor: foreground}]}>
          <Icon name={icon} size={16} color="onPrimary" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 4,
    borderRadius: radius.small,
  },
  badge: {
    position: 'absolute',
    right: 1,
    bottom: 1,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
