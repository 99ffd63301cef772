import { Image } from 'expo-image';
import { Linking, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../components/TextScale';
import { showFailure } from '../../components/Toast';
import type { Subject } from '../../domain/records/inboxItem';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';

export function SubjectCard({
  subject: { kind, title, image, url },
}: {
  subject: Subject;
}) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <Card style={styles.card}>
      {image && !isCramped && (
        <View style={styles.picture}>
          <Icon name="image-outline" color="quiet" />
          <Image
            source={image}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        </View>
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
          onPress={() => Linking.openURL(url).catch(showFailure)}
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
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    width: 84,
    height: 50,
    borderRadius: RADIUS.field,
    backgroundColor: palette.fill,
  },
}));
