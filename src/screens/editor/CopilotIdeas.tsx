import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AddIdeaButton } from '../../components/AddIdeaButton';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ReportButton } from '../../components/copilot/ReportButton';
import { AiByline, SourceChips } from '../../components/copilot/Sources';
import { useCopilotGate } from '../../components/copilot/useCopilotGate';
import { Markdown } from '../../components/Markdown';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCopy } from '../../context/WorkspaceContext';
import { askCopilot } from '../../data/copilot/askCopilot';
import type { ContentForm } from '../../domain/contentForm';
import type { StreamedOutput } from '../../domain/contract/copilot';
import { excerpt } from '../../domain/text';
import { useFacts } from '../../hooks/useFacts';
import { useTask } from '../../hooks/useTask';
import { layout } from '../../theme/measures';
import { newId } from '../../utils/newId';

type Ideas = StreamedOutput<'ideas'>;

export function CopilotIdeas({ form }: { form: UseFormReturn<ContentForm> }) {
  const { user, workspaceId } = useCopy();
  const currentFacts = useFacts();
  const { withCopilot, consentSheet } = useCopilotGate();
  const [answer, setAnswer] = useState<Ideas & { id: string }>();
  const close = () => setAnswer(undefined);

  const ask = useTask(async () => {
    const { title, body } = form.getValues();
    setAnswer({
      ...(await askCopilot(user, 'ideas', {
        workspaceId,
        title: excerpt(title, 500),
        body: excerpt(body, 4_000),
        facts: currentFacts(),
      })),
      id: newId(),
    });
  });

  /** Adds to what is typed, and replaces none of it. */
  function take({ title, outline }: Ideas['ideas'][number]) {
    const typed = form.getValues();
    const hasTitle = !!typed.title.trim();
    form.setValue('title', hasTitle ? typed.title : title, {
      shouldValidate: true,
    });
    form.setValue(
      'body',
      [typed.body.trimEnd(), hasTitle && `## ${title}`, outline]
        .filter(Boolean)
        .join('\n\n'),
      { shouldValidate: true },
    );
    close();
  }

  return (
    <>
      <Button
        kind="outline"
        size="small"
        icon="sparkles"
        label="Ideas from Copilot"
        isBusy={ask.isBusy}
        onPress={() => withCopilot(ask.run)}
        style={styles.button}
      />
      {ask.problem && <Banner tone="error" message={ask.problem.message} />}
      {answer && (
        <Sheet title="Ideas from Copilot" onClose={close}>
          {answer.ideas.map((idea, place) => (
            <Card key={place} style={layout.tightStack}>
              <Text variant="row">{idea.title}</Text>
              <Markdown>{idea.outline}</Markdown>
              <View style={layout.wrap}>
                <Button
                  size="small"
                  label="Use in this post"
                  onPress={() => take(idea)}
                />
                <AddIdeaButton
                  id={`${answer.id}-${place}`}
                  title={idea.title}
                  notes={idea.outline}
                  label="Add to pipeline"
                  kind="quiet"
                  onLeave={close}
                />
              </View>
            </Card>
          ))}
          <View style={layout.row}>
            <AiByline label="Written by AI" />
            <ReportButton
              text={answer.ideas
                .map(({ title, outline }) => `${title}\n${outline}`)
                .join('\n')}
            />
          </View>
          <SourceChips grounding={answer} onLeave={close} />
        </Sheet>
      )}
      {consentSheet}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -5 },
});
