export { CameraScreen } from './CameraScreen'
