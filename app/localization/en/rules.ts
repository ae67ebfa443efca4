export const rules = {
  title: 'Rules',
  addRule: 'Add rule',
  firstMatchWins: 'First match wins',
  empty: {
    title: 'No rules yet',
    message: 'Choose which browser a website sees. Switching from Safari’s toolbar adds a rule here too.',
  },
  search: {
    label: 'Search patterns',
    clear: 'Clear search',
    resultCount_one: '{{resultCount, number}} of 1 rule',
    resultCount_other: '{{resultCount, number}} of {{count, number}} rules',
    dragDisabled: 'Clear search to drag',
    emptyTitle: 'No matching rules',
    emptyMessage: 'No pattern contains “{{query}}”.',
    showAll: 'Show all rules',
  },
  row: {
    label: '{{pattern}}, {{matchType}}, {{identityName}}',
    hint: 'Edits the rule',
    switchLabel: 'Enable {{pattern}}',
    handleLabel: 'Move or delete {{pattern}}',
  },
  limit: {
    mark: 'Not applied (browser limit)',
    advice: 'Move the rules you need to the top, or turn others off.',
  },
  position: 'Rule {{position, number}} of {{ruleCount, number}}',
  actions: {
    moveToTop: 'Move to top',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moveToBottom: 'Move to bottom',
    delete: 'Delete rule',
  },
  moved: 'Moved {{pattern}} to position {{position, number}}',
  deleted: 'Deleted {{pattern}}',
} as const
