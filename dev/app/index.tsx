import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'

import { App } from '../../App'

import { addBrowserStyles } from './addBrowserStyles'
import { addSpaceKeyActivation } from './addSpaceKeyActivation'
import { createDevServices } from './createDevServices'
import { loadDevOptions } from './devOptions'

const services = createDevServices(loadDevOptions())

function DevApp(): ReactElement {
  return <App services={services} />
}

addBrowserStyles()
addSpaceKeyActivation()
registerRootComponent(DevApp)
