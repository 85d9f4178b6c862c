export { PlanSheet } from './PlanSheet'
export { ShootMenu } from './ShootMenu'
