import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { ItemBadges, type ItemMarks } from '../../components/ItemBadges';
import { Text } from '../../components/Text';
import type { InboxItem } from '../../domain/records/inboxItem';
import { layout } from '../../theme/measures';

type Origin = { icon: IconName; label: string };
type Props = { origin?: Origin; marks?: ItemMarks; isCramped: boolean };

export function originOf({ audience, subject }: InboxItem): Origin | undefined {
  if (audience === 'private') {
    return { icon: 'lock-closed-outline', label: 'Private' };
  }
  return (
    subject && {
      icon:
        subject.kind === 'video'
          ? 'play-circle-outline'
          : 'document-text-outline',
      label: subject.title,
    }
  );
}

/** Compared by value, because a recycled row's next item often has the same footer. */
export const RowFooter = memo(function Footer({
  origin,
  marks,
  isCramped,
}: Props) {
  return (
    <View style={[layout.tightRow, styles.footer]}>
      {origin && (
        <>
          <Icon name={origin.icon} size={15} color="quiet" />
          <Text
            variant="caption"
            color="quiet"
            numberOfLines={1}
            style={isCramped ? styles.wideLabel : styles.label}
          >
            {origin.label}
          </Text>
        </>
      )}
      {marks && <ItemBadges {...marks} />}
    </View>
  );
},
isEqual);

const styles = StyleSheet.create({
  footer: { flexWrap: 'wrap', justifyContent: 'flex-end', marginTop: 2 },
  // Badges drop to the next line before they squeeze it away.
  label: { flex: 1, minWidth: 48 },
  wideLabel: { flex: 1, minWidth: 96 },
});
