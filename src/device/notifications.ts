/** Where a tap on a notification leads. `link` is a `Link`. */
export type Destination = { userId: string; workspaceId: string; link: string };

export type Reminder = {
  id: string;
  title: string;
  body: string;
  at: number;
  destination: Destination;
};

export type Alert = Omit<Reminder, 'at'> & { subtitle?: string };

export type Notifications = {
  /** Asks the user if they have not been asked yet. */
  requestPermission(): Promise<boolean>;
  /** Shows these now, grouped by workspace. */
  show(alerts: Alert[]): Promise<void>;
  /** Makes these the only pending reminders. */
  setReminders(reminders: Reminder[]): Promise<void>;
  /** Removes everything shown or pending. */
  clear(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: (destination: Destination) => void): () => void;
};
