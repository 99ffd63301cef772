import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScoreBar } from '../../components/ScoreBar';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Pinned, useIsCramped } from '../../components/TextScale';
import type { HealthPart } from '../../domain/figures/workspace';
import { useFigures } from '../../hooks/useFigures';
import { openLink } from '../../navigation/openLink';
import { GUTTER, layout } from '../../theme/measures';

function HealthSheet({
  part: { score, basis, advice },
  onClose,
}: {
  part: HealthPart;
  onClose(): void;
}) {
  return (
    <Sheet
      title="Inbox Health"
      subtitle="Our score, not one from the platforms."
      onClose={onClose}
    >
      <Card>
        <Text variant="metric" color="heading">
          {score}
        </Text>
        <ScoreBar score={score} />
        <Text weight="semibold">{basis}</Text>
        <Text variant="caption" color="quiet">
          The share of the last 7 days’ messages that you answered, less 2 for
          each high-priority one left over 48 hours. Done messages do not count.
        </Text>
      </Card>
      {advice && (
        <>
          <Text>{`${advice.text} to raise it to ${advice.to}.`}</Text>
          <Button
            label="Show them"
            onPress={() => {
              onClose();
              openLink(advice.link);
            }}
          />
        </>
      )}
    </Sheet>
  );
}

function Health() {
  const part = useFigures()?.parts.inbox;
  const isCramped = useIsCramped();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="plain"
        size="small"
        label={`${isCramped ? 'Health' : 'Inbox Health'} ${part?.score ?? '–'}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && part && (
        <HealthSheet part={part} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

export const InboxTools = memo(function Tools({
  onSelect,
}: {
  onSelect(): void;
}) {
  const isCramped = useIsCramped();
  return (
    <View style={[layout.wrap, styles.tools]}>
      <Pinned>
        <Health />
        <Button
          kind="plain"
          size="small"
          label={isCramped ? 'Questions' : 'Top questions'}
          onPress={() => openLink('questions')}
        />
        <Button kind="plain" size="small" label="Select" onPress={onSelect} />
      </Pinned>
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
