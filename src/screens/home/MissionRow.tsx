import { Pressable, StyleSheet, View } from 'react-native';
import { CheckRing } from '../../components/CheckRing';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { TrackedAction } from '../../domain/mission';
import { plural } from '../../domain/text';
import { layout, TOUCH_TARGET } from '../../theme/measures';

const PLACE_NAMES: Partial<Record<string, string>> = {
  thread: 'Inbox',
  questions: 'Inbox',
  editor: 'Pipeline',
  knowledge: 'Knowledge Base',
};

function placeOf(link: string): string {
  const [place = ''] = link.split('/');
  return PLACE_NAMES[place] ?? place.charAt(0).toUpperCase() + place.slice(1);
}

export function MissionRow({
  action,
  onOpen,
  onTick,
}: {
  action: TrackedAction;
  onOpen(): void;
  onTick(): void;
}) {
  const { text, link, done, detail, isUrgent, points, isTickedByHand } = action;
  const gain =
    points > 0 && `+${plural(points, 'point')}`.replace(' ', '\u00a0');
  return (
    <View style={styles.row}>
      {isTickedByHand && (
        <Touchable
          role="checkbox"
          aria-checked={done}
          label={text}
          onPress={onTick}
          shape={styles.ring}
        >
          <CheckRing isChecked={done} />
        </Touchable>
      )}
      <Pressable
        testID="mission-action"
        role="button"
        aria-label={[text, done && 'done', detail, gain]
          .filter(Boolean)
          .join(', ')}
        onPress={onOpen}
        style={({ pressed }) => [
          styles.row,
          styles.link,
          pressed && layout.pressed,
        ]}
      >
        {!isTickedByHand && (
          <View style={styles.ring}>
            <CheckRing isChecked={done} />
          </View>
        )}
        <View style={styles.words}>
          <Text
            weight="medium"
            color={done ? 'quiet' : 'text'}
            style={done && styles.done}
          >
            {text}
          </Text>
          <Text variant="small" color="quiet">
            {placeOf(link)}
            {!!detail && ' · '}
            {!!detail && (
              <Text variant="small" color={isUrgent ? 'error' : 'quiet'}>
                {detail}
              </Text>
            )}
            {gain && ' · '}
            {gain && (
              <Text variant="small" weight="semibold" color="positive">
                {gain}
              </Text>
            )}
          </Text>
        </View>
        {!done && <Icon name="chevron-forward" size={17} color="quiet" />}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, paddingVertical: 8, paddingEnd: 10 },
  ring: { width: TOUCH_TARGET, alignItems: 'center' },
  words: { flex: 1, paddingHorizontal: 2 },
  done: { textDecorationLine: 'line-through' },
});
