export const URL_SCHEME = 'siteguise'
export const RULES_PATH = 'rules'
export const RULES_URL = `${URL_SCHEME}://${RULES_PATH}`
