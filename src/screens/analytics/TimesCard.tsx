import { useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { audienceTimes, HOURS_PER_BLOCK } from '../../domain/figures/inbox';
import { plural } from '../../domain/text';
import { WEEKDAY_NAMES } from '../../domain/time';
import type { Figures } from '../../hooks/useFigures';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';

const FAINTEST = 0.15;

const hourLabel = (hour: number) =>
  `${hour % 12 || 12} ${hour % 24 < 12 ? 'AM' : 'PM'}`;

export function TimesCard({ figures }: { figures: Figures }) {
  const styles = useStyles();
  const { items, now, timeZone } = figures.state;
  const firstWeekday = useRuntime().device.dateTimePicker.firstWeekday();
  const { counts, busiest } = useMemo(
    () => audienceTimes(items, now, timeZone),
    [items, now, timeZone],
  );
  const days = counts.map((blocks, weekday) => ({
    blocks,
    name: WEEKDAY_NAMES[weekday] ?? '',
  }));
  const week = [...days.slice(firstWeekday), ...days.slice(0, firstWeekday)];
  const [from, until] = [0, 1].map(edge =>
    hourLabel((busiest.block + edge) * HOURS_PER_BLOCK),
  );
  const totals = week.map(
    ({ name, blocks }) =>
      `${name}: ${plural(
        blocks.reduce((sum, count) => sum + count),
        'message',
      )}`,
  );

  return (
    <Card>
      <View>
        <Text role="heading" variant="section">
          When your audience writes
        </Text>
        <Text variant="caption" color="quiet">
          {busiest.count > 0
            ? `Busiest on ${
                WEEKDAY_NAMES[busiest.weekday]
              }s, ${from} to ${until}`
            : 'This fills in as messages arrive.'}
        </Text>
      </View>
      {busiest.count > 0 && (
        <View
          accessible
          role="img"
          aria-label={totals.join('. ')}
          style={styles.grid}
        >
          {week.map(({ name, blocks }) => (
            <View key={name} style={styles.row}>
              <Text
                variant="small"
                color="quiet"
                maxFontSizeMultiplier={1.2}
                style={styles.day}
              >
                {name.slice(0, 3)}
              </Text>
              {blocks.map((count, block) => (
                <View
                  key={block}
                  style={[
                    styles.cell,
                    count > 0 && [
                      styles.busy,
                      {
                        opacity:
                          FAINTEST + ((1 - FAINTEST) * count) / busiest.count,
                      },
                    ],
                  ]}
                />
              ))}
            </View>
          ))}
          <View style={styles.row}>
            <View style={styles.day} />
            {[0, 6, 12, 18].map(hour => (
              <Text
                key={hour}
                variant="small"
                color="quiet"
                maxFontSizeMultiplier={1.2}
                style={layout.fill}
              >
                {hourLabel(hour)}
              </Text>
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  grid: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  day: { width: 34 },
  cell: {
    flex: 1,
    height: 18,
    borderRadius: RADIUS.badge,
    backgroundColor: palette.fill,
  },
  busy: { backgroundColor: palette.action },
}));
