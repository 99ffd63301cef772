/** Hermes has this, and React Native's typings do not say so. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
