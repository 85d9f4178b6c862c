import type { Sector } from '@/domain/brands/brand'

/** The prompts that an empty chat offers. Each can be sent unchanged. */
export const STARTER_PROMPTS: Record<Sector, readonly string[]> = {
  hairdresser: [
    'Clients keep asking why their colour fades so fast',
    'Show what happens at a first appointment',
    'Help me fill the quiet hours this week',
  ],
  coach: [
    'Explain the mistake that keeps most of my clients stuck',
    'Show what a first session with me is like',
    'Invite people to book an introductory call',
  ],
  food_service: [
    'Tell the story behind our most ordered dish',
    'Show the kitchen in the hour before we open',
    'Help us fill tables on a quiet weekday',
  ],
  fitness: [
    'Fix the squat mistake that I see every day',
    'Show a nervous beginner what a first class is like',
    'Invite people to try a session this week',
  ],
  retail: [
    'Explain why our best seller keeps selling out',
    'Show how we pack an order',
    'Bring people into the shop this weekend',
  ],
  other: [
    'Answer the question that customers ask me most',
    'Show a day behind the scenes',
    'Introduce what I do to people who just found me',
  ],
}
