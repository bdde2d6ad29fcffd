import { memo } from 'react';
import Svg from 'react-native-svg';

import { LOGO_MARK, LOGO_SIZE, LOGO_TILE } from '../../config/designs/artwork/logo';
import { ShapeList } from '../designs/ShapeList';

/** Decorative: the app's name always stands beside it. */
export const Logo = memo(function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <ShapeList shapes={[LOGO_TILE, ...LOGO_MARK]} />
    </Svg>
  );
});
