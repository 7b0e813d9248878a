import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Polygon } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { TRAITS, type Trait, type Traits } from '@/domain/personality/traits';

import { Caption } from '../shared/Text';

export interface ChartSeries {
  owner: 'user' | 'partner';
  name: string;
  traits: Traits;
}

/** The outlines differ in dash pattern as well as color. */
const STROKES = {
  user: { stroke: colors.thread, strokeWidth: 2.5 },
  partner: { stroke: colors.personality, strokeWidth: 2.5, strokeDasharray: '6 5' },
};

/** The side labels have a quarter of the width. The list below repeats them at full scale. */
const MAX_AXIS_LABEL_SCALE = 1.25;
const GRID_SCORES = [25, 50, 75, 100];

/** A score is its distance from the origin. The first trait points up, and the rest run clockwise. */
function getPoint(trait: Trait, score: number): [x: number, y: number] {
  const angle = (TRAITS.indexOf(trait) / TRAITS.length) * 2 * Math.PI;
  return [Math.sin(angle) * score, -Math.cos(angle) * score];
}

function getOutline(getScore: (trait: Trait) => number): string {
  return TRAITS.map((trait) => getPoint(trait, getScore(trait)).join(',')).join(' ');
}

function Plot({ series }: { series: ChartSeries[] }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="-100 -105 200 190">
      {GRID_SCORES.map((score) => (
        <Polygon
          key={score}
          points={getOutline(() => score)}
          fill="none"
          stroke={score === 100 ? colors.outline : colors.divider}
        />
      ))}
      {TRAITS.map((trait) => {
        const [x, y] = getPoint(trait, 100);
        return <Line key={trait} x2={x} y2={y} stroke={colors.divider} />;
      })}
      {series.map(({ owner, traits }) => (
        <Polygon
          key={owner}
          points={getOutline((trait) => traits[trait])}
          {...STROKES[owner]}
          strokeLinejoin="round"
          fill={STROKES[owner].stroke}
          fillOpacity={0.14}
        />
      ))}
    </Svg>
  );
}

function AxisLabel({ trait, className = '' }: { trait: Trait; className?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Caption maxFontSizeMultiplier={MAX_AXIS_LABEL_SCALE} className={`text-center ${className}`}>
      {t(`personality.traits.${trait}.axis`)}
    </Caption>
  );
}

export function SeriesKey({ series: { owner, name } }: { series: ChartSeries }): ReactNode {
  return (
    <View className="max-w-full shrink flex-row items-center gap-2">
      <View>
        <Svg width={spacing[6]} height={spacing[1]} viewBox="0 -2 24 4">
          <Line x2={24} {...STROKES[owner]} />
        </Svg>
      </View>
      <Caption color="text" className="shrink">
        {name}
      </Caption>
    </View>
  );
}

/** The labels are laid out around the drawing, not in it, so that they wrap and scale as text. */
export function RadarChart({ series }: { series: ChartSeries[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('personality.chartLabel')} className="-mx-4 gap-1">
      <AxisLabel trait="openness" />
      <View className="flex-row items-center">
        <AxisLabel trait="stability" className="flex-1 pb-10 web:min-w-fit" />
        <View className="aspect-square w-1/2 shrink">
          <Plot series={series} />
        </View>
        <AxisLabel trait="conscientiousness" className="flex-1 pb-10 web:min-w-fit" />
      </View>
      <View className="flex-row justify-evenly">
        <AxisLabel trait="agreeableness" />
        <AxisLabel trait="extraversion" />
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-5 px-4 pt-3">
        {series.map((entry) => (
          <SeriesKey key={entry.owner} series={entry} />
        ))}
      </View>
    </View>
  );
}
