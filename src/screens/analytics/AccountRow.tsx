import { Pressable, View } from 'react-native';
import { RowMark } from '../../components/PlatformMarks';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../components/TextScale';
import {
  formatChangePercent,
  growthFigures,
  type AccountGrowth,
} from '../../domain/figures/growth';
import { formatCount, plural } from '../../domain/text';
import { daysBetween } from '../../domain/time';
import { usePlatform } from '../../hooks/usePlatforms';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';
import { TONES, type Tone } from '../../theme/palette';
import { formatDay } from '../../utils/formatTime';

type Props = {
  account: AccountGrowth;
  today: string;
  isChosen: boolean;
  onPress(): void;
};

export function toneOf(change: number | null): Tone {
  return !change ? 'neutral' : change > 0 ? 'positive' : 'error';
}

export function AccountRow({ account, today, isChosen, onPress }: Props) {
  const styles = useStyles();
  const isStacked = useIsCramped();
  const { connection, latest, isRounded } = account;
  const platform = usePlatform(connection.platformKey);
  const { followers, posts, changePercent } = growthFigures([account]);
  const uncounted = platform.status === 'live' ? 'Hidden' : 'Sync pending';
  const count =
    followers === null
      ? uncounted
      : `${isRounded ? 'About ' : ''}${formatCount(followers)}`;
  const change =
    changePercent === null ? 'Collecting' : formatChangePercent(changePercent);
  const facts = [
    platform.name,
    posts !== null && plural(posts, 'post'),
    latest &&
      daysBetween(latest.date, today) > 1 &&
      `as of ${formatDay(latest.date, 'short')}`,
  ].filter(Boolean);

  return (
    <Pressable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={[
        connection.handle,
        ...facts,
        followers === null ? count : `${count} followers, ${change}`,
      ].join(', ')}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        (pressed || isChosen) && styles.chosen,
      ]}
    >
      <RowMark platformKey={platform.key} />
      <View style={[layout.fill, !isStacked && layout.row]}>
        <View style={!isStacked && layout.fill}>
          <Text variant="section" numberOfLines={1}>
            {connection.handle}
          </Text>
          <Text variant="small" color="quiet">
            {facts.join(' · ')}
          </Text>
        </View>
        <View style={isStacked ? layout.wrap : styles.counts}>
          <Text variant="section" color={followers === null ? 'quiet' : 'text'}>
            {count}
          </Text>
          {followers !== null && (
            <Text
              variant="small"
              weight="medium"
              color={TONES[toneOf(changePercent)].color}
            >
              {change}
            </Text>
          )}
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: -8,
    padding: 8,
    borderRadius: RADIUS.button,
  },
  chosen: { backgroundColor: palette.fill },
  counts: { alignItems: 'flex-end' },
}));
