import { render, screen } from '@testing-library/react-native'

import { buildCard } from '@test/factories'

import { CardListItem } from './CardListItem'
import { FootageContext } from './FootageContext'

const now = new Date(2027, 0, 9, 10)
const scheduledAt = new Date(2027, 0, 9, 16, 30).toISOString()

describe('CardListItem', () => {
  it('includes the status, brand and favourite state in its label', () => {
    render(<CardListItem card={buildCard({ favourite: true })} now={now} brandName="Studio Luna" />)

    expect(screen.getByRole('button')).toHaveAccessibleName(
      'Why your colour fades, Scripted, 3 steps, Studio Luna, Favourite',
    )
  })

  it('shows the date and time of a scheduled card', () => {
    render(<CardListItem card={buildCard({ status: 'scheduled', scheduledAt })} now={now} />)

    expect(screen.getByText('Today, 16:30')).toBeOnTheScreen()
  })

  it('omits the weekday beside a brand name', () => {
    const card = buildCard({ status: 'scheduled', scheduledAt: '2027-01-12T08:00:00.000Z' })

    render(<CardListItem card={card} now={now} brandName="Studio Luna" />)

    expect(screen.getByText('12 Jan, 09:00')).toBeOnTheScreen()
  })

  it('shows customDetail instead of the date', () => {
    render(
      <CardListItem
        card={buildCard({ status: 'scheduled', scheduledAt })}
        now={now}
        customDetail="Post at 18:00"
      />,
    )

    expect(screen.getByRole('button')).toHaveAccessibleName(
      'Why your colour fades, Scheduled, Post at 18:00',
    )
  })

  it('shows the clip count of a shot card', () => {
    const card = buildCard({ status: 'shot', scheduledAt })

    render(
      <FootageContext value={{ clipCounts: new Map([[card.id, 2]]), frameUris: new Map() }}>
        <CardListItem card={card} now={now} />
      </FootageContext>,
    )

    expect(screen.getByText('2 takes')).toBeOnTheScreen()
  })

  it.each([
    ['2027-01-13T17:00:00.000Z', 'Post Wed 13 Jan'],
    ['2027-01-10T17:00:00.000Z', 'Post tomorrow'],
  ])('shows the posting date %s of a shot card', (postAt, expectedText) => {
    render(<CardListItem card={buildCard({ status: 'shot', scheduledAt, postAt })} now={now} />)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('shows the publication date of an archived card', () => {
    const card = buildCard({ status: 'archived', publishedAt: '2027-01-04T17:00:00.000Z' })

    render(<CardListItem card={card} now={now} />)

    expect(screen.getByText('Published 4 Jan')).toBeOnTheScreen()
  })

  it('shows the hook only once when the card has no title', () => {
    render(<CardListItem card={buildCard({ title: '', hook: 'Stop scrolling.' })} now={now} />)

    expect(screen.getAllByText('Stop scrolling.')).toHaveLength(1)
  })
})
