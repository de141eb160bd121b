/** Posts `body` to `/dev/{action}`. */
export interface PanelButton {
  label: string;
  action: string;
  body: object;
  /** Set for a toggle. */
  isPressed?: boolean;
}

export interface PanelRow {
  text?: string;
  buttons?: PanelButton[];
}

/** One section of the control page, with the simulation that it controls. */
export interface Panel {
  title: string;
  hint?: string;
  listRows(): PanelRow[] | Promise<PanelRow[]>;
  /** The handlers of `POST /dev/{action}`. */
  actions?: Record<string, (body: never) => Promise<unknown>>;
  /** Runs once a second. */
  runTick?: () => Promise<void>;
}

/** A button that posts `{ [field]: !isPressed }`. */
export function buildToggle(
  label: string,
  action: string,
  field: string,
  isPressed: boolean,
): PanelButton {
  return { label, action, body: { [field]: !isPressed }, isPressed };
}
