import { create } from 'zustand'

export const useMenuStore = create(() => ({ isOpen: false }))

export function setMenuOpen(isOpen: boolean): void {
  useMenuStore.setState({ isOpen })
}
