// The first step of `npm run dev`, because `tsx watch` keeps running when its script exits.
import { checkPostgresOrExit } from './databases.js'

await checkPostgresOrExit()
