// First, because libraries look for the global `crypto` as they load.
import '@/platform/crypto/crypto'

import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { createPlatform } from '@/platform/platform'
import { createServices } from '@/services/services'

import { App } from './App'

const services = createServices(createPlatform())

registerRootComponent(() => createElement(App, { services }))
