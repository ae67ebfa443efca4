export const rules = {
  title: 'Rules',
  addRule: 'Add rule',
} as const
