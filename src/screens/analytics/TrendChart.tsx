import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { useTextScale } from '../../components/TextScale';
import {
  axisMarks,
  GROWTH_DAYS,
  type TrendPoint,
} from '../../domain/figures/growth';
import { formatCount } from '../../domain/text';
import { addDaysTo, daysBetween } from '../../domain/time';
import { usePalette } from '../../hooks/useStyles';
import { FONTS, PINNED_TEXT_SCALE } from '../../theme/typography';
import { formatDay } from '../../utils/formatTime';

const HEIGHT = 136;
const [TOP, BOTTOM] = [8, HEIGHT - 22];
const DIGIT_WIDTH = 7;
const DATE_LABELS = [
  [0, 'start'],
  [GROWTH_DAYS / 2, 'middle'],
  [GROWTH_DAYS, 'end'],
] as const;

type Props = {
  points: TrendPoint[];
  today: string;
  picked?: TrendPoint;
  onPick(date: string): void;
};

/** Shortened only where that keeps neighbouring marks apart. */
function markLabels(marks: number[]): string[] {
  const [unit, suffix] = (
    [
      [1e6, 'M'],
      [1e3, 'K'],
    ] as const
  ).find(([size]) => marks.every(mark => mark % size === 0)) ?? [1, ''];
  return marks.map(mark => formatCount(mark / unit) + suffix);
}

function describe(points: TrendPoint[]): string {
  const ends = [points[0], points.at(-1)].map(
    point =>
      point &&
      `${formatCount(point.followers)} on ${formatDay(point.date, 'short')}`,
  );
  const counts = points.map(({ followers }) => followers);
  return `Follower trend, from ${ends.join(' to ')}. Lowest ${formatCount(
    Math.min(...counts),
  )}, highest ${formatCount(Math.max(...counts))}.`;
}

/** Takes two points or more. Touch it, or slide along it, to pick a day. */
export function TrendChart({ points, today, picked, onPick }: Props) {
  const palette = usePalette();
  // Text in a drawing does not follow the phone's setting by itself.
  const textScale = Math.min(useTextScale(), PINNED_TEXT_SCALE);
  const [width, setWidth] = useState(0);
  const firstDay = addDaysTo(today, -GROWTH_DAYS);
  const marks = axisMarks(points.map(({ followers }) => followers));
  const labels = markLabels(marks);
  const [low, high] = [Math.min(...marks), Math.max(...marks)];
  const plotWidth =
    width - 10 - DIGIT_WIDTH * textScale * (labels.at(-1)?.length ?? 0);
  const xOf = (date: string) =>
    (plotWidth * daysBetween(firstDay, date)) / GROWTH_DAYS;
  const yOf = (followers: number) =>
    BOTTOM - ((BOTTOM - TOP) * (followers - low)) / (high - low);
  const xs = points.map(({ date }) => xOf(date));
  const line = `M${points
    .map(({ date, followers }) => `${xOf(date)} ${yOf(followers)}`)
    .join('L')}`;
  const marked = picked ?? points.at(-1);
  const type = {
    fontFamily: FONTS.regular,
    fontSize: 11 * textScale,
    fill: palette.quiet,
  };

  function pick({ x }: { x: number }) {
    const distances = xs.map(other => Math.abs(other - x));
    onPick(points[distances.indexOf(Math.min(...distances))]?.date ?? today);
  }
  const touch = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onUpdate(pick),
    Gesture.Tap().runOnJS(true).onStart(pick),
  );

  return (
    <GestureDetector gesture={touch} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={describe(points)}
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {marks.map((mark, index) => (
              <G key={mark}>
                <Line
                  x1={0}
                  x2={plotWidth}
                  y1={yOf(mark)}
                  y2={yOf(mark)}
                  stroke={palette.rule}
                />
                <SvgText {...type} x={width} y={yOf(mark) + 4} textAnchor="end">
                  {labels[index]}
                </SvgText>
              </G>
            ))}
            <Path
              d={`${line}V${BOTTOM}H${xs[0]}Z`}
              fill={palette.action}
              fillOpacity={0.06}
            />
            <Path
              d={line}
              fill="none"
              stroke={palette.action}
              strokeWidth={2}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            {picked && (
              <Line
                x1={xOf(picked.date)}
                x2={xOf(picked.date)}
                y1={TOP}
                y2={BOTTOM}
                stroke={palette.fieldOutline}
                strokeDasharray={[3, 3]}
              />
            )}
            {marked && (
              <Circle
                cx={xOf(marked.date)}
                cy={yOf(marked.followers)}
                r={5}
                fill={palette.action}
                stroke={palette.card}
                strokeWidth={2}
              />
            )}
            {DATE_LABELS.map(([days, textAnchor]) => {
              const date = addDaysTo(firstDay, days);
              return (
                <SvgText
                  key={days}
                  {...type}
                  x={xOf(date)}
                  y={HEIGHT - 4}
                  textAnchor={textAnchor}
                >
                  {formatDay(date, 'short')}
                </SvgText>
              );
            })}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
