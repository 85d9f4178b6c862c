import { showToast } from '@/components/ui'
import { useServices } from '@/services/ServicesContext'

/** Returns a function that shows `message` to the user and reports `error`. */
export function useShowError(): (message: string, error: unknown) => void {
  const { reportError } = useServices()
  return (message, error) => {
    reportError(error)
    showToast({ message, tone: 'danger' })
  }
}
