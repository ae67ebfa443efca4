import { POPUP_LAYOUTS, test } from '../e2e/popup/standInFixtures'
import { POPUP_SCENARIOS } from '../support/popupScenarios'

import { captureState } from './captureState'

for (const [layoutName, layout] of Object.entries(POPUP_LAYOUTS)) {
  test(`popup, ${layoutName}`, async ({ showScenario }) => {
    for (const [scenarioName, scenario] of Object.entries(POPUP_SCENARIOS)) {
      await captureState(await showScenario(scenario, layout), `popup/${layoutName}/${scenarioName}`)
    }
  })
}
