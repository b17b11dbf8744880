export const PANEL_STATE_PATH = '/dev/state';

export interface CaughtMessage {
  to: string;
  subject?: string;
  text: string;
}

export interface PanelState {
  logins: {role: string; email: string; password: string; code: string}[];
  mail: CaughtMessage[];
  sms: CaughtMessage[];
}
