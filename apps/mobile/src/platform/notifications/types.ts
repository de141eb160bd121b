/** The message that a notification stands for. */
export interface MessageLink {
  /** 0 for a summary of several messages. */
  seq: number;
  /** Of the message's account. Absent for the default namespace. */
  namespace?: string;
  orderId?: string;
  /** The screen of a message without an order. Defaults to the inbox. */
  screen?: 'Coupons';
  invoiceId?: string;
  claimId?: string;
  paymentId?: string;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  isUrgent: boolean;
  /** The name under which Android's settings list notifications of this urgency. */
  channelName: string;
  /** Null opens the inbox. */
  link: MessageLink | null;
}

export type ShownNotification = Pick<LocalNotification, 'id' | 'link'>;

export type PressListener = (link: MessageLink | null) => void;

/** The system shows its prompt only while the status is `undetermined`. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  /**
   * If the system would prompt, calls `confirmPurpose` first and prompts only if it resolves to true.
   * Without the permission, `showNotification` waits for the answer. Never rejects.
   */
  requestPermission(confirmPurpose: () => Promise<boolean>): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  listAccountNotifications(namespace: string): Promise<ShownNotification[]>;
  cancelNotification(id: string): Promise<void>;
  cancelAccountNotifications(namespace: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that removes `listener`. */
  addPressListener(listener: PressListener): () => void;
}
