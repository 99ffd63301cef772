import { View } from 'react-native';
import { PlatformMarks } from '../../components/PlatformMarks';
import { Text } from '../../components/Text';
import { DUE_FOR_MS, isDue, scheduledAfter } from '../../domain/pipeline';
import { dayOf } from '../../domain/time';
import type { Figures } from '../../hooks/useFigures';
import { layout } from '../../theme/measures';
import { dateAndTime } from '../../utils/formatTime';
import { EmptyTile, Tile } from './Tile';

const TITLE = 'Next post';

export function NextPostTile({ figures }: { figures: Figures }) {
  const { content, now, timeZone } = figures.state;
  const [next] = scheduledAfter(content, now - DUE_FOR_MS);
  if (!next) {
    return (
      <EmptyTile
        title={TITLE}
        link="calendar"
        icon="calendar-clear-outline"
        summary="Nothing scheduled"
      />
    );
  }
  const when = isDue(next, now)
    ? 'Due now'
    : dateAndTime(next.scheduledAt, now, timeZone).replace(':00', '');
  return (
    <Tile
      title={TITLE}
      link={`calendar/${dayOf(next.scheduledAt, timeZone)}`}
      summary={`${next.title}, ${when}`}
    >
      <Text weight="semibold" numberOfLines={2}>
        {next.title}
      </Text>
      <View style={layout.wrap}>
        <PlatformMarks platformKeys={next.platforms} />
        <Text variant="small" color={isDue(next, now) ? 'warning' : 'quiet'}>
          {when}
        </Text>
      </View>
    </Tile>
  );
}
