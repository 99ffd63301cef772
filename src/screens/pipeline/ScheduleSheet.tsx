import { useState } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { moveContent } from '../../data/actions/content';
import { PAST_TIME } from '../../domain/contentForm';
import { suggestTime } from '../../domain/pipeline';
import type { ContentItem } from '../../domain/records/contentItem';
import { useTask } from '../../hooks/useTask';
import { dateAndTime } from '../../utils/formatTime';
import { ReminderNote, WhenFields } from './WhenFields';

type Props = { item: ContentItem; onClose(): void };

function ScheduleForm({ item, onClose }: Props) {
  const copy = useCopy();
  const { timeZone } = useWorkspace();
  const [scheduledAt, setScheduledAt] = useState(() =>
    suggestTime(item.scheduledAt, Date.now(), timeZone),
  );
  const hasPassed = () => scheduledAt <= Date.now();
  const schedule = useTask(async () => {
    if (!hasPassed()) {
      await moveContent(copy, item, 'scheduled', { scheduledAt });
      onClose();
      showToast(`Scheduled: ${dateAndTime(scheduledAt, Date.now(), timeZone)}`);
    }
  });
  return (
    <>
      <RowGroup>
        <Row
          title="When"
          action={<WhenFields value={scheduledAt} onChange={setScheduledAt} />}
        />
      </RowGroup>
      <FieldError
        message={hasPassed() ? PAST_TIME : schedule.problem?.message}
      />
      <ReminderNote />
      <Button label="Schedule" onPress={schedule.run} />
    </>
  );
}

export function ScheduleSheet({ item, onClose }: Props) {
  return (
    <Sheet title="Pick a time" subtitle={item.title} onClose={onClose}>
      <ScheduleForm item={item} onClose={onClose} />
    </Sheet>
  );
}
