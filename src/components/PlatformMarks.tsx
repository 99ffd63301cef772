import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/measures';
import { PlatformMark } from './PlatformMark';
import { Text } from './Text';

const MAX_MARKS = 3;

export function PlatformMarks({ platformKeys }: { platformKeys: string[] }) {
  return (
    platformKeys.length > 0 && (
      <View style={layout.tightRow}>
        {platformKeys.slice(0, MAX_MARKS).map(key => (
          <PlatformMark key={key} platformKey={key} size={14} />
        ))}
        {platformKeys.length > MAX_MARKS && (
          <Text variant="small" color="quiet">{`+${
            platformKeys.length - MAX_MARKS
          }`}</Text>
        )}
      </View>
    )
  );
}

/** Marks differ in width. This one does not, so the rows that it leads line up. */
export function RowMark({ platformKey }: { platformKey: string }) {
  return (
    <View style={styles.slot}>
      <PlatformMark platformKey={platformKey} size={19} />
    </View>
  );
}

const styles = StyleSheet.create({ slot: { width: 24, alignItems: 'center' } });
