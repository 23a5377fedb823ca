import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../../../theme';
import {IconTile} from '../ui/IconTile';

const UNIT_SHAPES = {
  split: {
    body: {x: 2, y: 5, width: 20, height: 9},
    details: 'M6 11h12M8 17l-1 3M12 17v3M16 17l1 3',
  },
  window: {
    body: {x: 3, y: 5, width: 18, height: 14},
    details: 'M15 5v14M6 9h6M6 12h6M6 15h6M18 9v.1M18 12v.1',
  },
  cassette: {
    body: {x: 3.5, y: 3.5, width: 17, height: 17},
    details: 'M9.3 9.3h5.4v5.4H9.3zM9 6.3h6M9 17.7h6M6.3 9v6M17.7 9v6',
  },
  ducted: {
    body: {x: 5, y: 5, width: 14, height: 10},
    details:
      'M1.5 7.5H5M1.5 12.5H5M19 7.5h3.5M19 12.5h3.5M9 8v4M12 8v4M15 8v4M9 18l-1 2.5M15 18l1 2.5M12 18v2.5',
  },
  central: {
    body: {x: 3, y: 4, width: 18, height: 15},
    details:
      'M12 7a4.5 4.5 0 1 0 0 9 4.5 4.5 0 0 0 0-9zM12 7v9M7.5 11.5h9M7 19v2M17 19v2',
  },
  other: {
    body: {x: 6, y: 2.5, width: 12, height: 17},
    details: 'M9 6.5h6M9 9.5h6M12 15v.1M9 19.5v2M15 19.5v2',
  },
};

interface UnitTileProps {
  unitType: keyof typeof UNIT_SHAPES;
}

export function UnitTile({unitType}: UnitTileProps) {
  const {tones} = useTheme();
  const {body, details} = UNIT_SHAPES[unitType];

  return (
    <IconTile
      icon={
        <Svg
          width={24}
          height={24}
          viewBox="0 0 24 24"
          fill="none"
          stroke={tones.info.foreground}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Rect {...body} rx={2.5} />
          <Path d={details} />
        </Svg>
      }
    />
  );
}
