import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {brand} from '../theme/palette';

interface Props {
  size?: number;
}

const ARCHWAY = 'M24 70V44a24 24 0 0 1 48 0v26h-9V44a15 15 0 0 0-30 0v26z';
const DOORWAY = 'M40 70V45a8 8 0 0 1 16 0v25z';
const STEP = 'M20.5 73h55a2.5 2.5 0 0 1 0 5h-55a2.5 2.5 0 0 1 0-5z';

/** The logo: a lobby's archway, with the doorway beyond it. */
export function LobbyMark({size = 72}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={brand.indigo} />
        <Path d={ARCHWAY} fill={brand.white} />
        <Path d={DOORWAY} fill={brand.white} opacity={0.5} />
        <Path d={STEP} fill={brand.white} />
      </Svg>
    </View>
  );
}
