export type AppSettings = {
  firebase: { apiKey: string; projectId: string };
  /** The address under which the functions are served. */
  functionsUrl: string;
  /** Where a platform sign-in comes back into the app. */
  returnUrl: string;
  termsUrl: string;
  privacyUrl: string;
  /** Set to use the Firebase Local Emulator Suite. */
  emulators?: { host: string; authPort: number; firestorePort: number };
};
