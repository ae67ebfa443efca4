/** `Rule.identityId` of a rule that follows the default identity. */
export const DEFAULT_IDENTITY_ID = 'default'

/** `Rule.identityId` of a rule that exempts its site from the default identity. */
export const NO_CHANGE_IDENTITY_ID = 'none'
