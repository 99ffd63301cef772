import { Image } from 'expo-image';
import { Linking, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { Subject } from '../../domain/records/inboxItem';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';

export function SubjectCard({
  subject: { kind, title, image, url },
}: {
  subject: Subject;
}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {image && (
        <Image source={image} accessibilityLabel="" style={styles.image} />
      )}
      <View style={layout.fill}>
        <Text variant="caption" color="quiet">{`On your ${kind}`}</Text>
        <Text weight="semibold">{title}</Text>
      </View>
      {url && (
        <IconButton
          kind="plain"
          size={32}
          icon="open-outline"
          label={`Open the ${kind}`}
          onPress={() => Linking.openURL(url)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingEnd: 4,
  },
  image: {
    width: 84,
    height: 50,
    borderRadius: RADIUS.field,
    backgroundColor: palette.fill,
  },
}));
