import type { StyleProp, ViewStyle } from 'react-native';
import { useCopy } from '../context/WorkspaceContext';
import { createDocument } from '../data/actions/documents';
import { useRecord } from '../hooks/useRecords';
import { useTask } from '../hooks/useTask';
import { openLink } from '../navigation/openLink';
import { Button } from './Button';
import { showProblem } from './Toast';

type Props = {
  id: string;
  title: string;
  notes: string;
  label: string;
  kind: 'main' | 'quiet';
  style?: StyleProp<ViewStyle>;
};

/** Adds an idea to the pipeline once, and from then on opens it. */
export function AddIdeaButton({ id, title, notes, ...button }: Props) {
  const copy = useCopy();
  const add = useTask(
    () =>
      createDocument(
        copy,
        'content',
        {
          title,
          notes,
          body: '',
          platforms: [],
          stage: 'idea',
          scheduledAt: null,
          publishedAt: null,
          publishedUrl: null,
        },
        id,
      ),
    showProblem,
  );
  return useRecord('content', id) ? (
    <Button
      {...button}
      size="small"
      kind="quiet"
      icon="checkmark"
      label="In pipeline"
      onPress={() => openLink(`editor/${id}`)}
    />
  ) : (
    <Button {...button} size="small" onPress={add.run} />
  );
}
