export const ADDRESS_INPUT = {
  placeholder: 'https://',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
