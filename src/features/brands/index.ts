export { BrandEditorScreen } from './BrandEditorScreen'
export { BrandsScreen } from './BrandsScreen'
export { BrandSwitcher } from './BrandSwitcher'
export { CreateBrandScreen } from './CreateBrandScreen'
