import type {ColorName} from '../helpers/theme';

export const TONES = {
  neutral: {background: 'control', foreground: 'secondaryText'},
  accent: {background: 'accentTint', foreground: 'accent'},
  warning: {background: 'unsteadyTint', foreground: 'unsteady'},
  error: {background: 'errorTint', foreground: 'error'},
  overlay: {background: 'overlay', foreground: 'onOverlay'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export type Tone = keyof typeof TONES;
