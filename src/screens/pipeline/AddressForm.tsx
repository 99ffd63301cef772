import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { FieldError } from '../../components/FieldError';
import { AddressSchema } from '../../domain/contentForm';
import { useTask } from '../../hooks/useTask';

export const ADDRESS_INPUT = {
  placeholder: 'https://',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

type Props = {
  initial?: string;
  isOptional?: boolean;
  submitLabel: string;
  onSubmit(address: string): unknown;
};

/** A sheet's form that asks for one link. */
export function AddressForm({
  initial = '',
  isOptional = false,
  submitLabel,
  onSubmit,
}: Props) {
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(
      v.object({
        address: v.pipe(
          AddressSchema,
          v.check(address => isOptional || !!address, 'Enter a link.'),
        ),
      }),
    ),
    defaultValues: { address: initial },
  });
  const submit = useTask(() =>
    handleSubmit(({ address }) => onSubmit(address))(),
  );
  return (
    <>
      <FormField
        {...ADDRESS_INPUT}
        control={control}
        name="address"
        label={isOptional ? 'Link (optional)' : 'Link'}
        enterKeyHint="done"
        onSubmitEditing={submit.run}
      />
      <FieldError message={submit.problem?.message} />
      <Button label={submitLabel} onPress={submit.run} />
    </>
  );
}
