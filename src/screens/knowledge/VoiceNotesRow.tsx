import { useState } from 'react';
import * as v from 'valibot';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Field } from '../../components/Field';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { saveVoiceNotes } from '../../data/actions/knowledge';
import { localValue } from '../../data/LocalValues';
import { MAX_VOICE_NOTES_LENGTH } from '../../domain/knowledge/entryForm';
import { excerpt, plural } from '../../domain/text';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useTask } from '../../hooks/useTask';
import { useVoiceNotes } from '../../hooks/useVoiceNotes';

const TALL = { minHeight: 130 };

function VoiceNotesForm({ onSaved }: { onSaved(): void }) {
  const copy = useCopy();
  const { isOwner } = useWorkspace();
  const saved = useVoiceNotes();
  const [typed, setTyped] = useLocalValue(
    localValue(`${copy.workspaceId}/voiceNotes`, v.nullable(v.string()), null),
  );
  const notes = typed ?? saved;
  const isTooLong = notes.length > MAX_VOICE_NOTES_LENGTH;
  const save = useTask(() =>
    saveVoiceNotes(copy, notes.trim())
      .then(() => setTyped(null))
      .then(onSaved),
  );
  return (
    <>
      <Field
        label="How you sound"
        placeholder="Warm, short and specific. Never oversell."
        multiline
        readOnly={!isOwner}
        value={notes}
        onChangeText={setTyped}
        style={TALL}
        hint={
          isOwner ? undefined : 'Only the workspace’s owner can change this.'
        }
        error={
          isTooLong
            ? `The limit is ${plural(MAX_VOICE_NOTES_LENGTH, 'character')}.`
            : save.problem?.message
        }
      />
      {isOwner && (
        <Button label="Save" disabled={isTooLong} onPress={save.run} />
      )}
    </>
  );
}

export function VoiceNotesRow() {
  const notes = useVoiceNotes();
  const [isEditing, setEditing] = useState(false);
  const close = () => setEditing(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="chatbox-ellipses-outline"
          title="Voice notes"
          detail={excerpt(notes, 80) || 'Tell Copilot how you sound'}
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      {isEditing && (
        <Sheet
          title="Voice notes"
          subtitle="Copilot writes with these and your past public replies."
          onClose={close}
        >
          <VoiceNotesForm onSaved={close} />
        </Sheet>
      )}
    </>
  );
}
