import { Text } from './Text';

export function FieldError({ message }: { message?: string | null }) {
  return (
    !!message && (
      <Text role="alert" variant="caption" color="error">
        {message}
      </Text>
    )
  );
}
