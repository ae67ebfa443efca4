// uuid requires crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values'

import { registerRootComponent } from 'expo'
import { createElement, type ReactElement } from 'react'

import { App } from './App'
import { StartupErrorScreen } from './app/screens/StartupErrorScreen'
import { createNativeServices } from './app/services/native/createNativeServices'

function createRootElement(): ReactElement {
  try {
    return createElement(App, { services: createNativeServices() })
  } catch (error) {
    return createElement(StartupErrorScreen, { error: error instanceof Error ? error : new Error(String(error)) })
  }
}

const rootElement = createRootElement()

registerRootComponent(() => rootElement)
