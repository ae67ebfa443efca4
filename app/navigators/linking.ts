import type { LinkingOptions } from '@react-navigation/native'

import { RULES_PATH, URL_SCHEME } from '../../core/links'

import type { RootStackParams } from './routes'

/** Any website can open a link, so only Rules is reachable: it takes no parameters and changes no data. */
export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: [`${URL_SCHEME}://`],
  config: { initialRouteName: 'Home', screens: { Rules: RULES_PATH } },
}
