import type { InputProps } from '../../components/Field';

type NamedField = InputProps & { name: string };

export const EMAIL_FIELD = {
  name: 'email',
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
} as const satisfies NamedField;

export const PASSWORD_FIELD = {
  name: 'password',
  label: 'Password',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'go',
} as const satisfies NamedField;
