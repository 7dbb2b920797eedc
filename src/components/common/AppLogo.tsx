import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';

const SIZE = 32;

/** The drawing in assets/logo.svg. */
export function AppLogo(): ReactElement {
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={colors.PRIMARY} />
      <Path
        d="M50 56V25M50 56 23.2 71.5M50 56 76.8 71.5"
        stroke={colors.SURFACE}
        strokeWidth={4.5}
      />
      <G fill={colors.SURFACE}>
        <Circle cx={50} cy={56} r={13.5} />
        <Circle cx={50} cy={25} r={8} />
        <Circle cx={23.2} cy={71.5} r={8} />
        <Circle cx={76.8} cy={71.5} r={8} />
      </G>
    </Svg>
  );
}
