const { readdirSync } = require('node:fs')
const path = require('node:path')

/** From top to bottom. A directory imports only from its own layer and those below it. */
const LAYERS = [
  ['navigation', 'startup'],
  ['features'],
  ['hooks', 'components'],
  ['store'],
  ['services', 'widgets', 'theme'],
  ['domain'],
]

const upwardImportZones = LAYERS.flatMap((directories, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperDirectory) => ({
      target: directories.map((directory) => `./src/${directory}`),
      from: `./src/${upperDirectory}`,
      // Screens take their prop types from navigation/routes.ts, which holds only types.
      except: ['./routes.ts'],
      message: `${upperDirectory} is a higher layer than ${directories.join(' and ')}.`,
    })),
)

const features = readdirSync(path.join(__dirname, '../../src/features'))

const featureZones = features.map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`, ...features.map((otherFeature) => `./${otherFeature}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}))

/** The zones of `import/no-restricted-paths`. */
exports.layerZones = [
  ...upwardImportZones,
  ...featureZones,
  {
    target: './src/components',
    from: ['./src/store', './src/hooks'],
    message: 'Components read no store.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test'],
    message: 'Production code imports no fake.',
  },
]
