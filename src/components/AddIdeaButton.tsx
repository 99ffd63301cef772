import { StackActions, useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useCopy } from '../context/WorkspaceContext';
import { addIdea } from '../data/actions/content';
import { useRecord } from '../hooks/useRecords';
import { useTask } from '../hooks/useTask';
import { Button } from './Button';
import { showProblem } from './Toast';

type Props = {
  id: string;
  title: string;
  notes: string;
  label: string;
  kind: 'main' | 'quiet';
  onLeave?(): void;
  style?: StyleProp<ViewStyle>;
};

/** Adds an idea to the pipeline once, and from then on opens it. */
export function AddIdeaButton({ id, title, notes, onLeave, ...button }: Props) {
  const navigation = useNavigation();
  const copy = useCopy();
  const add = useTask(() => addIdea(copy, id, { title, notes }), showProblem);
  return useRecord('content', id) ? (
    <Button
      {...button}
      size="small"
      kind="quiet"
      icon="checkmark"
      label="In pipeline"
      onPress={() => {
        onLeave?.();
        navigation.dispatch(StackActions.push('Editor', { contentId: id }));
      }}
    />
  ) : (
    <Button {...button} size="small" onPress={add.run} />
  );
}
