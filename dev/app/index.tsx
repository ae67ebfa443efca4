import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'

import { App } from '../../App'

import { createDevServices } from './createDevServices'
import { loadDevOptions } from './devOptions'
import { keepCoveredScreenLayout } from './keepCoveredScreenLayout'

const services = createDevServices(loadDevOptions())

function DevApp(): ReactElement {
  return <App services={services} />
}

keepCoveredScreenLayout()
registerRootComponent(DevApp)
