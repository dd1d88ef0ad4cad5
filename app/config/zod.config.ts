import { z } from 'zod'

// Zod would try `new Function`, which the web app's content policy forbids.
z.config({ jitless: true })
