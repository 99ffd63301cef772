import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '../hooks/useStyles';
import { APP_MARK } from '../theme/palette';

const TRAY =
  'M252 468H320.4A40 40 0 0 1 354.6 487.3A184 184 0 0 0 669.4 487.3A40 40 0 0 1 703.6 468H772A40 40 0 0 1 812 508V612A150 150 0 0 1 662 762H362A150 150 0 0 1 212 612V508A40 40 0 0 1 252 468Z';

export function AppMark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Rect
          x={8}
          y={8}
          width={1008}
          height={1008}
          rx={230}
          fill={APP_MARK.ground}
          stroke={usePalette().outline}
          strokeWidth={14}
        />
        <Circle cx={512} cy={392} r={128} fill={APP_MARK.figure} />
        <Path d={TRAY} fill={APP_MARK.figure} />
      </Svg>
    </View>
  );
}
