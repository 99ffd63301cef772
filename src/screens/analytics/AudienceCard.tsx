import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../components/TextScale';
import {
  followerTrend,
  formatChangePercent,
  growthFigures,
  signOf,
} from '../../domain/figures/growth';
import { formatCount, plural } from '../../domain/text';
import { dayOf } from '../../domain/time';
import type { Figures } from '../../hooks/useFigures';
import { layout } from '../../theme/measures';
import { formatDay } from '../../utils/formatTime';
import { AccountRow, toneOf } from './AccountRow';
import { TrendChart } from './TrendChart';

const countOrDash = (count: number | null) =>
  count === null ? '–' : formatCount(count);

/** Totals, the trend and the accounts. Choosing an account narrows the first two to it. */
export function AudienceCard({
  figures: { accounts, state },
}: {
  figures: Figures;
}) {
  const isStacked = useIsCramped();
  const today = dayOf(state.now, state.timeZone);
  const [chosenId, setChosenId] = useState<string>();
  const [pickedDate, setPickedDate] = useState<string>();
  const chosen = accounts.find(({ connection }) => connection.id === chosenId);
  const { followers, posts, change, changePercent, points } = useMemo(() => {
    const shown = chosen ? [chosen] : accounts;
    return { ...growthFigures(shown), points: followerTrend(shown) };
  }, [accounts, chosen]);
  const picked = points.find(({ date }) => date === pickedDate);

  return (
    <Card style={styles.card}>
      <View
        testID="totals"
        style={isStacked ? layout.stack : [layout.row, styles.totals]}
      >
        <View style={!isStacked && layout.fill}>
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {chosen ? `Followers of ${chosen.connection.handle}` : 'Followers'}
          </Text>
          <View style={layout.wrap}>
            <Text variant="metric" color="heading">
              {countOrDash(followers)}
            </Text>
            {change !== null && (
              <Badge
                tone={toneOf(change)}
                label={
                  change === 0
                    ? 'No change'
                    : `${signOf(change)}${formatCount(
                        Math.abs(change),
                      )} · ${formatChangePercent(changePercent ?? 0).slice(1)}`
                }
              />
            )}
          </View>
        </View>
        <View style={!isStacked && styles.posts}>
          <Text variant="caption" color="quiet">
            Posts
          </Text>
          <Text variant="title" color="heading">
            {countOrDash(posts)}
          </Text>
        </View>
      </View>
      {points.length > 1 ? (
        <>
          <Text
            aria-live="polite"
            variant="small"
            weight={picked && 'semibold'}
            color={picked ? 'text' : 'quiet'}
          >
            {picked
              ? `${formatDay(picked.date, 'medium')}: ${
                  picked.isEstimate ? 'about ' : ''
                }${plural(picked.followers, 'follower')}`
              : 'Touch the chart to read a day.'}
          </Text>
          <TrendChart
            points={points}
            today={today}
            picked={picked}
            onPick={setPickedDate}
          />
        </>
      ) : (
        <Text variant="caption" color="quiet">
          {followers === null
            ? 'There is no follower count to chart.'
            : 'Followers are counted once a day. The trend starts with the second count.'}
        </Text>
      )}
      <View role="group" aria-label="Show one account">
        {accounts.map(account => (
          <AccountRow
            key={account.connection.id}
            account={account}
            today={today}
            isChosen={account === chosen}
            onPress={() =>
              setChosenId(
                account === chosen ? undefined : account.connection.id,
              )
            }
          />
        ))}
        {chosen && (
          <Button
            kind="plain"
            size="small"
            label="Show all accounts"
            onPress={() => setChosenId(undefined)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 6 },
  totals: { alignItems: 'flex-start' },
  posts: { alignItems: 'flex-end', gap: 6 },
});
