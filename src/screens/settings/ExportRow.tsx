import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row } from '../../components/Row';
import { showToast } from '../../components/Toast';
import { useRuntime } from '../../context/RuntimeContext';
import { writeExport } from '../../data/exportData';
import { plural } from '../../domain/text';
import { dayOf } from '../../domain/time';
import { usePalette } from '../../hooks/useStyles';
import { useTask } from '../../hooks/useTask';
import { phoneTimeZone } from '../../utils/formatTime';

export function ExportRow() {
  const { api, device } = useRuntime();
  const palette = usePalette();
  const [written, setWritten] = useState(0);
  const { run, isBusy, problem } = useTask(async () => {
    setWritten(0);
    const name = `creator-inbox-${dayOf(Date.now(), phoneTimeZone())}.json`;
    if (
      await device.files.save(name, 'application/json', append =>
        writeExport(api, append, setWritten),
      )
    ) {
      showToast('Your data was saved.');
    }
  });
  return (
    <Row
      icon="download-outline"
      title="Export my data"
      detail={
        isBusy
          ? `${plural(written, 'record')} so far. Keep the app open.`
          : problem?.message ?? 'One JSON file, without passwords or tokens'
      }
      detailColor={problem ? 'error' : 'quiet'}
      trailing={
        isBusy ? <ActivityIndicator aria-hidden color={palette.quiet} /> : null
      }
      onPress={run}
    />
  );
}
