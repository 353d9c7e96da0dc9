export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const radius = { cover: 4, small: 8, medium: 12, large: 22, pill: 999 } as const;

export const size = {
  touchTarget: 44,
  control: 48,
  rail: 72,
  sidebar: 232,
  dialog: 460,
  form: 520,
  content: 880,
} as const;

export const minWindowWidth = { rail: 600, sidebar: 900 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;
