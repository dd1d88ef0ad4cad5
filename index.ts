// These come first, because other modules depend on them as they load.
import '@/platform/crypto/crypto'
import '@/config/zod.config'

import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { createPlatform } from '@/platform/platform'
import { createServices } from '@/services/services'

import { App } from './App'

const services = createServices(createPlatform())

registerRootComponent(() => createElement(App, { services }))
