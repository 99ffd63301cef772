import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { CheckRing } from '../components/CheckRing';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { showToast } from '../components/Toast';
import { Touchable } from '../components/Touchable';
import { useCopy } from '../context/WorkspaceContext';
import { addEntries } from '../data/actions/knowledge';
import { toggled } from '../domain/lists';
import { excerpt, plural } from '../domain/text';
import { useBottomInset } from '../hooks/useBottomSpace';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
import { GUTTER, layout } from '../theme/measures';
import { CategoryChoice } from './knowledge/CategoryChoice';

const EXCERPT_CHARACTERS = 240;

export function ImportPreviewScreen({
  navigation,
  route: { params },
}: ScreenProps<'ImportPreview'>) {
  const copy = useCopy();
  const paddingBottom = useBottomInset();
  const [category, setCategory] = useState(params.category ?? 'product_fact');
  const [skipped, setSkipped] = useState<string[]>([]);
  const [expanded, setExpanded] = useState<string[]>([]);
  const chosen = params.parts.filter(part => !skipped.includes(part.title));
  const count = plural(chosen.length, 'entry', 'entries');

  const add = useTask(async () => {
    // The list shows the newest first, so the first part is added last.
    await addEntries(
      copy,
      chosen.map(part => ({ ...part, category, keywords: [] })).reverse(),
    );
    navigation.goBack();
    showToast(`Added ${count}`);
  });

  function drawPart({
    item: { title, body },
  }: {
    item: (typeof params.parts)[number];
  }) {
    const isChosen = !skipped.includes(title);
    const isCut = body.length > EXCERPT_CHARACTERS && !expanded.includes(title);
    return (
      <Card style={styles.part}>
        <Touchable
          role="checkbox"
          aria-checked={isChosen}
          label={title}
          shape={layout.row}
          onPress={() => setSkipped(toggled(skipped, title))}
        >
          <CheckRing isChecked={isChosen} />
          <Text variant="row" style={layout.fill}>
            {title}
          </Text>
        </Touchable>
        <Text color="supporting">
          {isCut ? excerpt(body, EXCERPT_CHARACTERS) : body}
        </Text>
        {isCut && (
          <Button
            kind="plain"
            size="small"
            label={`Show all ${plural(body.length, 'character')}`}
            onPress={() => setExpanded([...expanded, title])}
          />
        )}
      </Card>
    );
  }

  return (
    <Screen>
      <Header closes title="Import preview" subtitle="Nothing is added yet" />
      <FlashList
        data={params.parts}
        keyExtractor={part => part.title}
        renderItem={drawPart}
        contentContainerStyle={styles.inset}
        ListHeaderComponent={
          <CategoryChoice value={category} onChange={setCategory} />
        }
      />
      <View style={[styles.inset, layout.stack, { paddingBottom }]}>
        {add.problem && <Banner tone="error" message={add.problem.message} />}
        <Button
          label={`Add ${count}`}
          disabled={chosen.length === 0}
          isBusy={add.isBusy}
          onPress={add.run}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  part: { marginTop: 12, gap: 0, paddingTop: 4 },
});
