import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ReportButton } from '../../components/copilot/ReportButton';
import { SourceChips } from '../../components/copilot/Sources';
import { Text } from '../../components/Text';
import type { Claim } from '../../domain/records/copilot';
import type { Reply } from '../../domain/records/reply';
import { layout } from '../../theme/measures';

const TUCKED = { marginTop: -10, marginBottom: -8 };

export function DraftLabel({
  draft,
  onDiscard,
}: {
  draft: Reply;
  onDiscard(): void;
}) {
  return (
    <View style={[layout.tightRow, TUCKED]}>
      <View style={[layout.fill, layout.row]}>
        <Badge tone="accent" icon="sparkles" label="AI draft, not sent" />
      </View>
      <ReportButton text={draft.body} />
      <Button kind="plain" size="small" label="Discard" onPress={onDiscard} />
    </View>
  );
}

/** Flags what the model may have made up, for as long as it is still in the text. */
export function DraftCheck({
  claims = [],
  text,
}: {
  claims?: Claim[];
  text: string;
}) {
  const listed = claims
    .filter(claim => text.includes(claim.value))
    .map(({ kind, value }) => `the ${kind} ${value}`)
    .join(', ');
  return (
    !!listed && (
      <Banner
        tone="warning"
        icon="warning-outline"
        title="Check before sending"
        message={`Not in your knowledge base or this thread: ${listed}`}
      />
    )
  );
}

/** A draft that arrived while the user had text of their own. */
export function DraftBeside({
  draft,
  onTake,
  onDiscard,
}: {
  draft: Reply;
  onTake(): void;
  onDiscard(): void;
}) {
  return (
    <Card style={layout.tightStack}>
      <DraftLabel draft={draft} onDiscard={onDiscard} />
      <Text selectable>{draft.body}</Text>
      {draft.ai && <SourceChips grounding={draft.ai} />}
      <Button
        kind="quiet"
        size="small"
        label="Replace my text with this"
        onPress={onTake}
      />
    </Card>
  );
}
