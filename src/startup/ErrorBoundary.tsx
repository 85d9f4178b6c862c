import { Component, type ReactNode } from 'react'

import { ErrorScreen } from './ErrorScreen'

interface ErrorBoundaryProps {
  onError: (error: unknown) => void
  children: ReactNode
}

interface ErrorBoundaryState {
  hasError: boolean
}

/** Replaces a tree that failed to render. Its button mounts the navigator again, on Home. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true }
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error)
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children

    return (
      <ErrorScreen
        icon="alert-triangle"
        title="Something went wrong"
        message="Your cards are safe on this phone."
        primaryAction={{
          label: 'Back to Home',
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    )
  }
}
