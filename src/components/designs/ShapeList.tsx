import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Shape } from '../../config/designs/artwork/shapes';
import { useSvgId } from '../../hooks/designs/useSvgId';

/** Draws `shapes` inside an `Svg` element. */
export function ShapeList({ shapes }: { shapes: readonly Shape[] }) {
  const idPrefix = useSvgId();
  return (
    <>
      <Defs>
        {shapes.map(
          ({ color }, index) =>
            typeof color !== 'string' && (
              <LinearGradient key={index} id={`${idPrefix}-${index}`} x1="0" y1="0" x2="0" y2="1">
                <Stop offset={0} stopColor={color[0]} />
                <Stop offset={1} stopColor={color[1]} />
              </LinearGradient>
            ),
        )}
      </Defs>
      {shapes.map(({ path, color, strokeWidth, ...props }, index) => {
        const paint = typeof color === 'string' ? color : `url(#${idPrefix}-${index})`;
        return strokeWidth === undefined ? (
          <Path key={index} d={path} fill={paint} {...props} />
        ) : (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={paint}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            {...props}
          />
        );
      })}
    </>
  );
}
