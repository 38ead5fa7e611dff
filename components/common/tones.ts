/** A wash and the ink that is readable on it. */
export const TONES = {
  plain: { wash: 'bg-inset', ink: 'slate' },
  accent: { wash: 'bg-wash', ink: 'deep' },
  green: { wash: 'bg-greenWash', ink: 'green' },
  amber: { wash: 'bg-amberWash', ink: 'amber' },
  red: { wash: 'bg-redWash', ink: 'red' },
} as const;

export type Tone = keyof typeof TONES;
