import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Link } from '../../domain/links';
import { openLink } from '../../navigation/openLink';
import { layout } from '../../theme/measures';

export function TileHeading({ title }: { title: string }) {
  return (
    <View style={layout.row}>
      <Text variant="section" style={layout.fill}>
        {title}
      </Text>
      <Icon name="chevron-forward" size={17} color="quiet" />
    </View>
  );
}

/** A card that opens a place. `summary` is what a screen reader says of its contents. */
export function Tile({
  title,
  summary,
  link,
  children,
}: PropsWithChildren<{ title: string; summary: string; link: Link }>) {
  return (
    <Pressable
      role="button"
      aria-label={`${title}: ${summary}`}
      onPress={() => openLink(link)}
      style={({ pressed }) => [layout.grow, pressed && layout.pressed]}
    >
      <Card style={[layout.grow, styles.card]}>
        <TileHeading title={title} />
        {children}
      </Card>
    </Pressable>
  );
}

export function EmptyTile({
  icon,
  ...tile
}: {
  title: string;
  summary: string;
  link: Link;
  icon: IconName;
}) {
  return (
    <Tile {...tile}>
      <View style={styles.empty}>
        <Icon name={icon} size={26} color="quiet" />
        <Text variant="caption" color="quiet">
          {tile.summary}
        </Text>
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, justifyContent: 'space-between' },
  empty: { gap: 4, marginTop: 14 },
});
