import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import { createValueScale } from '@/lib/chart-scale';
import { AppText } from './AppText';

const HEIGHT = 132;
const INSET = 8;
const MAX_MARKED_POINT_COUNT = 27;

interface LineChartProps {
  title: string;
  points: { label: string; axisLabel: string; value: number }[];
  formatValue(value: number): string;
  /** Draws the zero line and keeps it in range, so that losses fall below it. */
  includesZero?: boolean;
}

/** Shows the last point's value; a tap or a sideways drag selects another. */
export function LineChart({
  title,
  points,
  formatValue,
  includesZero = false,
}: LineChartProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const selectedPoint = points.find(({ label }) => label === selectedLabel) ?? points.at(-1);
  if (!selectedPoint) return null;

  const getY = createValueScale(
    points.map(({ value }) => value),
    includesZero,
    INSET,
    HEIGHT - INSET,
  );
  const step = (width - 2 * INSET) / Math.max(points.length - 1, 1);
  const getX = (index: number): number => (points.length === 1 ? width / 2 : INSET + index * step);
  const line = points.map(({ value }, index) => `${getX(index)},${getY(value)}`).join(' ');
  const baselineY = includesZero ? getY(0) : HEIGHT;
  const selectedX = getX(points.indexOf(selectedPoint));

  const selectPoint = ({ x }: { x: number }): void =>
    setSelectedLabel(points[Math.max(Math.round((x - INSET) / step), 0)]?.label);
  const gesture = Gesture.Race(
    Gesture.Tap().runOnJS(true).onEnd(selectPoint),
    Gesture.Pan().runOnJS(true).activeOffsetX([-8, 8]).onChange(selectPoint),
  );
  const description = points
    .map(({ label, value }) => `${label}: ${formatValue(value)}`)
    .join('; ');

  return (
    <View accessible role="img" aria-label={`${title}. ${description}`} className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <AppText variant="heading" color={selectedPoint.value < 0 ? 'danger' : 'foreground'}>
          {formatValue(selectedPoint.value)}
        </AppText>
        <AppText variant="caption" color="muted">
          {selectedPoint.label}
        </AppText>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          style={{ height: HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Svg width={width} height={HEIGHT}>
              <Polygon
                points={`${getX(0)},${baselineY} ${line} ${getX(points.length - 1)},${baselineY}`}
                fill={palette.brand}
                fillOpacity={0.1}
              />
              <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={palette['near-band']} />
              <Line
                x1={selectedX}
                x2={selectedX}
                y1={0}
                y2={HEIGHT}
                stroke={palette['near-band']}
                strokeDasharray="3 4"
              />
              <Polyline
                points={line}
                fill="none"
                stroke={palette.brand}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              {points.length <= MAX_MARKED_POINT_COUNT &&
                points.map(({ label, value }, index) => (
                  <Circle
                    key={label}
                    cx={getX(index)}
                    cy={getY(value)}
                    r={3}
                    fill={value < 0 ? palette.danger : palette.brand}
                  />
                ))}
              <Circle
                cx={selectedX}
                cy={getY(selectedPoint.value)}
                r={5}
                fill={palette.background}
                stroke={palette.brand}
                strokeWidth={3}
              />
            </Svg>
          )}
        </View>
      </GestureDetector>
      <View className="flex-row justify-between">
        <AppText variant="caption" color="muted">
          {points[0]?.axisLabel}
        </AppText>
        <AppText variant="caption" color="muted">
          {points.at(-1)?.axisLabel}
        </AppText>
      </View>
    </View>
  );
}
