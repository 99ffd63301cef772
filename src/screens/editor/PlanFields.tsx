import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/Field';
import { FieldError } from '../../components/FieldError';
import { GrowingInput } from '../../components/GrowingInput';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { ContentForm } from '../../domain/contentForm';
import { suggestTime } from '../../domain/pipeline';
import {
  STAGE_LABELS,
  STAGES,
  type Stage,
} from '../../domain/records/contentItem';
import { useNow } from '../../hooks/useNow';
import { themedStyles } from '../../hooks/useStyles';
import { layout, TOUCH_TARGET } from '../../theme/measures';
import { TYPE } from '../../theme/typography';
import { ADDRESS_INPUT } from '../pipeline/addressInput';
import { STAYS_PUBLISHED } from '../pipeline/useContentActions';
import { ReminderNote, WhenFields } from '../pipeline/WhenFields';

const STAGE_OPTIONS = STAGES.map(value => ({
  value,
  label: STAGE_LABELS[value],
}));

/** The date, the notes and the stage. */
export function PlanFields({
  form,
  isPosted,
}: {
  form: UseFormReturn<ContentForm>;
  isPosted: boolean;
}) {
  const styles = useStyles();
  const { control } = form;
  const { timeZone } = useWorkspace();
  const now = useNow();
  const when = useController({ control, name: 'scheduledAt' });
  const notes = useController({ control, name: 'notes' });
  const link = useController({ control, name: 'publishedUrl' }).field;
  const stage = useController({
    control,
    name: 'stage',
    rules: { deps: 'scheduledAt' },
  }).field;
  const time = when.field.value;
  const offerTime = () =>
    when.field.onChange(suggestTime(time, Date.now(), timeZone));

  function move(next: Stage) {
    if (isPosted) {
      return showToast(STAYS_PUBLISHED);
    }
    if (next === 'scheduled' && stage.value !== next) {
      offerTime();
    }
    stage.onChange(next);
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={layout.wrap}>
          <Icon name="calendar-clear-outline" size={19} />
          <Text variant="section" style={styles.label}>
            When
          </Text>
          {time === null ? (
            <Button
              kind="quiet"
              size="small"
              label="Add a date"
              onPress={offerTime}
            />
          ) : (
            <WhenFields value={time} onChange={when.field.onChange} />
          )}
          {time !== null && stage.value !== 'scheduled' && (
            <IconButton
              kind="plain"
              size={32}
              icon="close"
              label="Remove the date"
              onPress={() => when.field.onChange(null)}
            />
          )}
        </View>
        <FieldError message={when.fieldState.error?.message} />
        {stage.value === 'scheduled' && (time ?? 0) > now && <ReminderNote />}
        {time !== null &&
          (stage.value === 'idea' || stage.value === 'draft') && (
            <Text variant="caption" color="quiet">
              Move it to Scheduled to get a reminder.
            </Text>
          )}
        <View style={[layout.wrap, styles.notesHeading]}>
          <Icon name="reader-outline" size={19} />
          <Text variant="section" style={layout.grow}>
            {' '}
            Notes
          </Text>
          <Text variant="caption" color="quiet">
            Never posted
          </Text>
        </View>
        <GrowingInput
          ref={notes.field.ref}
          label="Notes"
          placeholder="Shots, links…"
          minHeight={TOUCH_TARGET}
          maxHeight={210}
          value={notes.field.value}
          onChangeText={notes.field.onChange}
          style={styles.notes}
        />
        <FieldError message={notes.fieldState.error?.message} />
      </Card>
      <Text role="heading" variant="section" style={styles.heading}>
        Move stage
      </Text>
      <Segments
        label="Move stage"
        options={STAGE_OPTIONS}
        value={stage.value}
        onChange={move}
      />
      {(stage.value === 'published' || !!link.value) && (
        <FormField
          {...ADDRESS_INPUT}
          control={control}
          name="publishedUrl"
          label="Published link (optional)"
        />
      )}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  card: { gap: 2, paddingVertical: 6 },
  label: { flexGrow: 1, paddingVertical: 8 },
  notesHeading: {
    marginTop: 6,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: palette.rule,
  },
  notes: { ...TYPE.text, marginStart: 27, paddingTop: 0, paddingHorizontal: 0 },
  heading: { marginTop: 4, marginBottom: -4, marginStart: 2 },
}));
