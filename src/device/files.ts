export type PickedFile = {
  name: string;
  /** In bytes. Check it before reading. */
  size: number;
  readBase64(): Promise<string>;
  /** Removes the app's temporary copy. */
  discard(): Promise<void>;
};

export type Files = {
  /** Offers text and PDF files. Null if the user backs out. */
  pickDocument(): Promise<PickedFile | null>;
};
