export { CameraIllustration } from './CameraIllustration'
export { IllustrationText } from './IllustrationText'
