export const settings = {
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
} as const;
