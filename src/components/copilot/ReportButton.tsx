import { useState } from 'react';
import { useCopy } from '../../context/WorkspaceContext';
import { reportAnswer } from '../../data/actions/copilot';
import { REPORT_REASONS } from '../../domain/contract/copilot';
import { useTask } from '../../hooks/useTask';
import { IconButton } from '../IconButton';
import { MenuSheet } from '../MenuSheet';
import { showProblem, showToast } from '../Toast';

export function ReportButton({ text }: { text: string }) {
  const copy = useCopy();
  const [isOpen, setOpen] = useState(false);
  const report = useTask(
    (reason: (typeof REPORT_REASONS)[number]) =>
      reportAnswer(copy, text, reason).then(() =>
        showToast('Reported. Thank you.'),
      ),
    showProblem,
  );
  return (
    <>
      <IconButton
        kind="plain"
        size={36}
        icon="flag-outline"
        label="Report this answer"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title="Report this answer"
          subtitle="Its text goes to the people who run Creator Inbox."
          onClose={() => setOpen(false)}
          choices={REPORT_REASONS.map(reason => ({
            title: reason,
            icon: 'flag-outline',
            onPress: () => report.run(reason),
          }))}
        />
      )}
    </>
  );
}
