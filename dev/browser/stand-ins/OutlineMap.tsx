import type { ReactNode } from 'react';
import Svg, { Circle, Polygon, Text } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import type { CityMapProps } from '@/services/app-services';

/** A rough border of Brazil, as degrees east and degrees south. */
const BRAZIL_OUTLINE = `-60.2,-5.2 -59.6,-3.9 -59.9,-2.4 -58.8,-1.2 -56,-1.9 -55,-2.5 -53,-2.2 -51.5,-4.4
  -50,-1.7 -50.5,0 -47.5,0.6 -44.3,2.3 -40,2.8 -37.2,4.8 -35.3,5.2 -34.7,7.5 -35.4,9.5 -37,11.2
  -38.6,13.2 -39.1,17.7 -40.2,20.4 -42,23 -44.6,23.3 -48.2,25.6 -48.5,28.3 -50.6,31.1 -53.4,33.7
  -53.4,32.5 -55.8,30.9 -57.6,30.2 -53.8,27.1 -54.6,25.5 -54.3,24 -55.5,23.8 -55.8,22.3 -57.9,22.1
  -57.6,18.2 -58.4,16.3 -60.2,16.2 -60.5,13.8 -65.1,11.9 -65.4,9.7 -68.7,11.1 -70.6,11 -70.5,9.4
  -72.3,10 -74,7.5 -72.8,5.1 -70,4.3 -69.4,1.2 -70,-1.6 -67.3,-2 -65.6,-0.7 -63.4,-2.3 -64.7,-4.2 -62.8,-3.7`;

/** react-native-maps has no web support, and the preview loads no tiles. */
export function OutlineMap({ lat, lng, label }: CityMapProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-77 -8 45 45"
      style={{ backgroundColor: palette['brand-tint'] }}
    >
      <Polygon
        points={BRAZIL_OUTLINE}
        fill={palette.background}
        stroke={palette.outline}
        strokeWidth={0.25}
        strokeLinejoin="round"
      />
      <Circle cx={lng} cy={-lat} r={3} fill={palette.brand} opacity={0.2} />
      <Circle cx={lng} cy={-lat} r={1.3} fill={palette.brand} />
      <Text
        x={lng}
        y={-lat - 4}
        fontSize={3.2}
        fontWeight="bold"
        fontFamily="system-ui"
        textAnchor="middle"
        fill={palette.foreground}
      >
        {label}
      </Text>
    </Svg>
  );
}
