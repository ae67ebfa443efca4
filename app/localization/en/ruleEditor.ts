export const ruleEditor = {
  addTitle: 'New rule',
  editTitle: 'Edit rule',
} as const
