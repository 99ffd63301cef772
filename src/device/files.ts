export type PickedFile = {
  name: string;
  /** In bytes. Check it before reading. */
  size: number;
  readBase64(): Promise<string>;
  /** Removes the app's temporary copy. */
  discard(): Promise<void>;
};

export type Append = (text: string) => Promise<unknown>;

export type Files = {
  /** Offers text and PDF files. Null if the user backs out. */
  pickDocument(): Promise<PickedFile | null>;
  /** A picture from the library as a data URI, scaled to fit `maxPixels`. Null if the user backs out. */
  pickImage(maxPixels: number): Promise<string | null>;
  /** Has `fill` write a file in parts, then asks where to keep it. False if the user backs out. */
  save(
    name: string,
    mimeType: string,
    fill: (append: Append) => Promise<void>,
  ): Promise<boolean>;
};
