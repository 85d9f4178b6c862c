import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { ConfirmSheet, showToast } from '@/components/ui'
import type { ChatMessage } from '@/domain/chat/message'
import { useOpenSignIn } from '@/features/auth'
import { useNow } from '@/hooks/useNow'
import { formatRequestError } from '@/services/api/errorMessages'
import { buildReportRequest } from '@/services/api/requestBuilders'
import { useServices } from '@/services/ServicesContext'
import { useSessionStore } from '@/store/state/sessionStore'

interface ReportSheetProps {
  reply: ChatMessage
  onClose: () => void
}

export function ReportSheet({ reply, onClose }: ReportSheetProps): ReactElement {
  const { api } = useServices()
  const isSignedIn = useSessionStore((state) => state.account !== null)
  const openSignIn = useOpenSignIn()
  const now = useNow()
  const report = useMutation({
    mutationFn: () => api.reportReply(buildReportRequest(reply)),
    onSuccess: () => {
      onClose()
      showToast({ message: 'Report sent. Thank you.', tone: 'success' })
    },
  })

  return (
    <ConfirmSheet
      title="Report this reply?"
      message="If it’s offensive or harmful, we want to know. The reply, its cards or ideas and your account ID are emailed to Hookline support. Your own messages aren’t."
      confirmLabel={isSignedIn ? 'Send report' : 'Sign in and report'}
      loading={report.isPending}
      error={report.error ? formatRequestError(report.error, now) : undefined}
      onConfirm={isSignedIn ? report.mutate : () => openSignIn(report.mutate)}
      onClose={onClose}
    />
  )
}
