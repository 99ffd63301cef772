import { Pressable, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { monthStart, type CalendarEntry } from '../../domain/calendar';
import { standingOf, type Standing } from '../../domain/pipeline';
import { formatCount, plural } from '../../domain/text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { themedStyles, usePalette } from '../../hooks/useStyles';
import {
  GUTTER,
  layout,
  RADIUS,
  READING_WIDTH,
  TOUCH_TARGET,
} from '../../theme/measures';
import type { ColorName } from '../../theme/palette';
import { formatDay } from '../../utils/formatTime';
import { STANDING_BADGES } from './standings';

const DOT_COLORS: Record<Standing, ColorName> = {
  idea: 'fieldOutline',
  draft: 'fieldOutline',
  scheduled: 'action',
  due: 'action',
  overdue: 'error',
  published: 'positive',
};
const LEGEND = ['published', 'scheduled', 'overdue', 'draft'] as const;
const TITLE_LINES = 2;

type Props = {
  weeks: string[][];
  entries: Map<string, CalendarEntry[]>;
  selected: string;
  today: string;
  now: number;
  onSelect(day: string): void;
  /** Follows `onSelect` when the day itself was tapped. */
  onDayPress(): void;
};

function Dot({ color }: { color: ColorName }) {
  return (
    <View style={[useStyles().dot, { backgroundColor: usePalette()[color] }]} />
  );
}

function Titles({ entries, now }: { entries: CalendarEntry[]; now: number }) {
  const named =
    entries.length > TITLE_LINES ? entries.slice(0, TITLE_LINES - 1) : entries;
  return (
    <View style={useStyles().titles}>
      {named.map(({ item }) => (
        <View key={item.id} style={layout.tightRow}>
          <Dot color={DOT_COLORS[standingOf(item, now)]} />
          <Text variant="small" numberOfLines={1} style={layout.shrink}>
            {item.title}
          </Text>
        </View>
      ))}
      {named !== entries && (
        <Text variant="small" color="quiet">
          {`${formatCount(entries.length - named.length)} more`}
        </Text>
      )}
    </View>
  );
}

export function MonthGrid({
  weeks,
  entries,
  selected,
  today,
  now,
  onSelect,
  onDayPress,
}: Props) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const showsTitles = useWindowDimensions().width >= READING_WIDTH;
  const month = monthStart(selected);

  function drawDay(day: string) {
    const ofDay = entries.get(day) ?? [];
    const colors = new Set(
      ofDay.map(({ item }) => DOT_COLORS[standingOf(item, now)]),
    );
    const ink = monthStart(day) === month ? 'text' : 'quiet';
    return (
      <Pressable
        key={day}
        role="radio"
        aria-checked={day === selected}
        aria-label={`${formatDay(day, 'long')}, ${plural(
          ofDay.length,
          'post',
        )}`}
        onPress={() => {
          onSelect(day);
          onDayPress();
        }}
        style={[styles.day, showsTitles && styles.roomyDay]}
      >
        {({ pressed }) => (
          <>
            <View
              style={[
                styles.circle,
                (pressed || day === today) && styles.today,
                day === selected && styles.selected,
              ]}
            >
              <Text
                weight={day === today ? 'bold' : 'medium'}
                color={day === selected ? 'onAction' : ink}
              >
                {Number(day.slice(8))}
              </Text>
              {!showsTitles && (
                <View style={styles.dots}>
                  {[...colors].map(color => (
                    <Dot
                      key={color}
                      color={day === selected ? 'onAction' : color}
                    />
                  ))}
                </View>
              )}
            </View>
            {showsTitles && <Titles entries={ofDay} now={now} />}
          </>
        )}
      </Pressable>
    );
  }

  return (
    <Card style={[styles.card, isNarrow && styles.edgeToEdge]}>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant="header"
          color="heading"
          style={layout.fill}
        >
          {formatDay(month, 'month')}
        </Text>
        <Button
          kind="quiet"
          size="small"
          label="Today"
          onPress={() => onSelect(today)}
          style={styles.todayButton}
        />
        <IconButton
          kind="quiet"
          size={34}
          icon="chevron-back"
          label="Previous month"
          onPress={() => onSelect(monthStart(month, -1))}
        />
        <IconButton
          kind="quiet"
          size={34}
          icon="chevron-forward"
          label="Next month"
          onPress={() => onSelect(monthStart(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(day => (
          <Text
            key={day}
            variant="small"
            weight="semibold"
            color="quiet"
            style={[layout.fill, layout.centeredText]}
          >
            {formatDay(day, 'initial')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day">
        {weeks.map(week => (
          <View key={week[0]} style={styles.week}>
            {week.map(drawDay)}
          </View>
        ))}
      </View>
      <View aria-hidden style={[layout.wrap, styles.legend]}>
        {LEGEND.map(standing => (
          <View key={standing} style={layout.tightRow}>
            <Dot color={DOT_COLORS[standing]} />
            <Text variant="small" color="quiet">
              {STANDING_BADGES[standing].label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: { gap: 6, paddingTop: 8, paddingHorizontal: 6 },
  // Seven touch targets need the gutters too.
  edgeToEdge: {
    marginHorizontal: -GUTTER,
    paddingHorizontal: 4,
    borderRadius: 0,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 10,
    paddingEnd: 2,
  },
  todayButton: { marginEnd: 5 },
  week: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
  },
  roomyDay: {
    justifyContent: 'flex-start',
    minHeight: 80,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: palette.rule,
  },
  titles: { maxWidth: '100%', paddingHorizontal: 4 },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    overflow: 'hidden',
  },
  today: { backgroundColor: palette.fill },
  selected: { backgroundColor: palette.action },
  dots: { position: 'absolute', bottom: 5, flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.capsule },
  legend: { justifyContent: 'center', columnGap: 12, paddingHorizontal: 8 },
}));
