import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { BillingService, Product } from '@/services/billing'
import { useServices } from '@/services/ServicesContext'

const PRODUCTS_TIMEOUT_MS = 15_000

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices()
  // A purchase changes trial eligibility, so the products are not cached between visits.
  return useQuery({ queryKey: ['products'], queryFn: () => fetchProducts(billing), gcTime: 0 })
}

function fetchProducts(billing: BillingService): Promise<Product[]> {
  let timer: ReturnType<typeof setTimeout>
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new Error(`getProducts exceeded ${PRODUCTS_TIMEOUT_MS} ms`)
    timer = setTimeout(() => reject(error), PRODUCTS_TIMEOUT_MS)
  })
  return Promise.race([billing.getProducts(), timeout]).finally(() => clearTimeout(timer))
}
