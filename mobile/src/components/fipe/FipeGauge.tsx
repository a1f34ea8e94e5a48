import type { PriceComparison } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { usePalette } from '@/hooks/usePalette';
import {
  buildGaugeArc,
  GAUGE_BANDS,
  GAUGE_RANGE_PERCENT,
  GAUGE_SIZE,
  getGaugePoint,
} from '@/lib/gauge-geometry';
import {
  formatBadgeLabel,
  formatReferenceValue,
  formatSignedPercent,
  getPriceDirection,
} from '@/lib/vehicle-text';

export function FipeGauge({ comparison }: { comparison: PriceComparison }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { differencePercent, priceLevel } = comparison;
  const pricePoint = getGaugePoint(differencePercent);
  const referencePoint = getGaugePoint(0);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('fipe.title')}: ${formatBadgeLabel(differencePercent)}`}
      className="self-center"
    >
      <AppText variant="label" className="text-center">
        {formatReferenceValue(comparison)}
      </AppText>
      <View>
        <Svg {...GAUGE_SIZE}>
          {GAUGE_BANDS.map(({ level, start, end }) => (
            <Path
              key={level}
              d={buildGaugeArc(start, end)}
              fill="none"
              stroke={palette[`${level}-band`]}
              strokeWidth={18}
            />
          ))}
          <Line
            x1={referencePoint.x}
            x2={referencePoint.x}
            y1={referencePoint.y - 14}
            y2={referencePoint.y + 14}
            stroke={palette.foreground}
            strokeWidth={2}
          />
          <Circle
            cx={pricePoint.x}
            cy={pricePoint.y}
            r={11.5}
            fill={palette.background}
            stroke={palette.foreground}
            strokeWidth={5}
          />
        </Svg>
        <View className="absolute inset-x-0 bottom-3 items-center">
          <AppText
            variant="display"
            color={priceLevel}
            maxFontSizeMultiplier={1.2}
          >{`${Math.abs(differencePercent)}%`}</AppText>
          <AppText variant="strong" color={priceLevel} maxFontSizeMultiplier={1.2}>
            {t(`fipe.gauge.${getPriceDirection(differencePercent)}`)}
          </AppText>
        </View>
      </View>
      <View className="flex-row justify-between px-1">
        {[-GAUGE_RANGE_PERCENT, GAUGE_RANGE_PERCENT].map((percent) => (
          <AppText key={percent} variant="caption" color="muted">
            {formatSignedPercent(percent)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
