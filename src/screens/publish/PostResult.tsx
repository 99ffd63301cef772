import { useNavigation } from '@react-navigation/native';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowMark } from '../../components/PlatformMarks';
import { Row } from '../../components/Row';
import { ReplyStatus } from '../../components/ReplyStatus';
import { showFailure } from '../../components/Toast';
import type { Connection } from '../../domain/records/connection';
import type { Reply } from '../../domain/records/reply';

type Props = { post: Reply; connection: Connection };

/** How one account's post went, and what can be done about it. */
export function PostResult({ post, connection }: Props) {
  const navigation = useNavigation();
  const { platformKey, name, handle } = connection;
  const { url, contentId } = post;
  return (
    <View testID={`post-${platformKey}`}>
      <Row
        leading={<RowMark platformKey={platformKey} />}
        title={name}
        detail={handle}
        action={
          !!url && (
            <Button
              size="small"
              kind="quiet"
              label="View post"
              onPress={() => Linking.openURL(url).catch(showFailure)}
            />
          )
        }
      />
      <View style={styles.status}>
        <ReplyStatus
          reply={post}
          onTakenBack={() =>
            navigation.navigate('Editor', { contentId }, { pop: true })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 4, paddingStart: 50, paddingEnd: 14, paddingBottom: 12 },
});
