import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useTask } from '../hooks/useTask';
import { Button } from './Button';
import { FormField, type InputProps } from './Field';

type Props = InputProps & {
  schema: v.GenericSchema<string, string>;
  initial?: string;
  hint?: string;
  submitLabel: string;
  isDanger?: boolean;
  /** A failure is shown beside the field, which keeps its text. */
  onSubmit(value: string): Promise<unknown>;
};

export function OneFieldForm({
  schema,
  initial = '',
  submitLabel,
  isDanger,
  onSubmit,
  ...field
}: Props) {
  const { control, handleSubmit, setError } = useForm({
    resolver: valibotResolver(v.object({ value: schema })),
    defaultValues: { value: initial },
  });
  const submit = useTask(
    () => handleSubmit(({ value }) => onSubmit(value))(),
    ({ message }) => setError('value', { message }),
  );
  return (
    <>
      <FormField
        {...field}
        control={control}
        name="value"
        enterKeyHint="done"
        onSubmitEditing={submit.run}
      />
      <Button
        label={submitLabel}
        kind={isDanger ? 'danger' : 'main'}
        isBusy={submit.isBusy}
        onPress={submit.run}
      />
    </>
  );
}
