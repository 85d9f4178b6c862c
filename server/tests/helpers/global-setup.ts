export { checkPostgresOrExit as setup } from '../../dev/databases.js'
