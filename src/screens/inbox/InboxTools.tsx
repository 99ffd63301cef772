import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { GUTTER, layout } from '../../theme/measures';

export const InboxTools = memo(function Tools({
  onSelect,
}: {
  onSelect(): void;
}) {
  const navigation = useNavigation();
  return (
    <View style={[layout.wrap, styles.tools]}>
      <Button
        kind="plain"
        size="small"
        label="Top questions"
        onPress={() => navigation.navigate('TopQuestions')}
      />
      <Button kind="plain" size="small" label="Select" onPress={onSelect} />
    </View>
  );
});

const styles = StyleSheet.create({
  tools: {
    justifyContent: 'space-between',
    columnGap: 0,
    paddingHorizontal: GUTTER - 2,
  },
});
