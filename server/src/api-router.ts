import { Router } from 'express'
import { addAccountRoutes } from './account/routes.js'
import { addAuthRoutes } from './auth/routes.js'
import type { Dependencies } from './dependencies.js'
import { addGenerationRoutes } from './generation/routes.js'
import { addHealthRoutes } from './health/routes.js'
import { addQuotaRoutes } from './quota/routes.js'
import { addReportRoutes } from './reports/routes.js'

export function createApiRouter(dependencies: Dependencies): Router {
  const router = Router()
  addQuotaRoutes(router, dependencies)
  addGenerationRoutes(router, dependencies)
  addAuthRoutes(router, dependencies)
  addAccountRoutes(router, dependencies)
  addReportRoutes(router, dependencies)
  addHealthRoutes(router, dependencies)
  return router
}
