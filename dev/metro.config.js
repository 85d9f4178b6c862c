const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const { SERVER_PORT } = require('./serverPort')

const config = getDefaultConfig(__dirname)

// The app's source is outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')]

// The app config, which holds the port, is inlined in a cached module.
config.cacheVersion = SERVER_PORT

module.exports = config
