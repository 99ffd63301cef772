import { customAlphabet } from 'nanoid';

/** 22 letters and digits: 130 random bits, and a valid Firestore id. */
export const newId: () => string = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  22,
);
