import { test as setup } from '@playwright/test'

import { exportApp } from './exportApp'

setup('export the app for the web', exportApp)
