import * as v from 'valibot';

export const EmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('Enter your email address.'),
  v.maxLength(254, 'That email address is too long.'),
  v.rfcEmail('That does not look like an email address.'),
);

export const NameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter a name.'),
  v.maxLength(80, 'Use at most 80 characters.'),
);

export const SignInSchema = v.object({
  email: EmailSchema,
  password: v.pipe(v.string(), v.nonEmpty('Enter your password.')),
});

export const SignUpSchema = v.object({
  name: NameSchema,
  email: EmailSchema,
  password: v.pipe(v.string(), v.minLength(8, 'Use at least 8 characters.')),
});

export const ResetSchema = v.object({ email: EmailSchema });
