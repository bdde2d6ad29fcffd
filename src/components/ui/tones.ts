import type { ColorToken } from '../../config/theme';
import type { IconName } from './Icon';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONES: Record<
  Tone,
  { foreground: ColorToken; background: ColorToken; icon: IconName }
> = {
  neutral: { foreground: 'textMuted', background: 'field', icon: 'information-circle' },
  info: { foreground: 'primaryText', background: 'primarySoft', icon: 'information-circle' },
  success: { foreground: 'success', background: 'successSoft', icon: 'checkmark-circle' },
  warning: { foreground: 'warning', background: 'warningSoft', icon: 'warning' },
  danger: { foreground: 'danger', background: 'dangerSoft', icon: 'alert-circle' },
};
