import type { ReactElement } from 'react'

import { ListGroup, ListItem, type ListItemProps } from '@/components/ui'

import { useShareCards, type ExportFormat, type ExportSource } from './useShareCards'

interface FormatOption extends Pick<ListItemProps, 'title' | 'icon' | 'iconColor'> {
  format: ExportFormat
}

const FORMAT_OPTIONS: FormatOption[] = [
  { format: 'pdf', title: 'PDF', icon: 'file-text', iconColor: 'rose' },
  { format: 'textFile', title: 'Plain text', icon: 'align-left', iconColor: 'blue' },
  { format: 'text', title: 'Notes or Reminders', icon: 'share', iconColor: 'orange' },
]

export function FormatList({ source }: { source: ExportSource }): ReactElement {
  const { shareCards, pendingFormat } = useShareCards(source)

  return (
    <ListGroup>
      {FORMAT_OPTIONS.map(({ format, ...itemProps }) => (
        <ListItem
          key={format}
          {...itemProps}
          chevron
          loading={format === pendingFormat}
          // Android rejects a second share while the first is open.
          disabled={pendingFormat !== null}
          onPress={() => shareCards(format)}
        />
      ))}
    </ListGroup>
  )
}
