import type { GeneratedCard } from '../../../src/generation/card-schemas.js'

export function buildHairdresserCards(brandName: string): GeneratedCard[] {
  return [
    {
      title: 'The grown-out colour rescue',
      hook: 'Six months of roots, one appointment. Watch the mirror.',
      spareHooks: [
        'How long have you been hiding your roots?',
        'Grown-out colour doesn’t need covering.',
      ],
      steps: [
        'Wide shot from behind the chair: show the grown-out colour',
        'Close-up: lift one section to reveal the root line',
        'Over the shoulder: paint the first strands',
        'Close-up at the basin: rinse out the toner',
        'Same wide shot: turn the chair for the reveal',
      ],
      script: [
        '[Lift a section] See this hard line? We’re not covering it. We’re blending it.',
        '[Paint the strands] A few fine pieces around the face, a soft shadow at the root, and a gloss to tie it all together.',
        '[Turn the chair] Now it can grow out and still look like you meant it.',
        `Been putting yours off? Send ${brandName} a photo of your roots.`,
      ].join('\n\n'),
      caption: `Grown-out roots don’t need covering. They need blending. Send ${brandName} a photo and we’ll tell you what we’d do.`,
      hashtags: ['#rootblend', '#hairtransformation', '#livedincolour', '#beforeandafter'],
    },
    {
      title: 'Three blow-dry mistakes',
      hook: 'Your blow-dry falls flat by lunchtime for three reasons.',
      spareHooks: [
        'Why does it never look like this at home?',
        'Change three habits and keep your volume all day.',
      ],
      steps: [
        'Medium shot at the mirror: hold up three fingers',
        'Close-up: squeeze wet hair with a towel',
        'Side view: lift the roots with a round brush',
        'Close-up: press the cold-air button',
        'Medium shot: shake out the finished hair',
      ],
      script: [
        '[Hold up the towel] One: you start too wet. Rough-dry first, and only then pick up the brush.',
        '[Lift the roots] Two: you pull down. Volume comes from drying the roots upwards.',
        '[Press the cold button] Three: you let go while it’s warm. Hair sets as it cools, so count to five.',
        `That’s how we do it at ${brandName}. Save this for your next wash day.`,
      ].join('\n\n'),
      caption: `Flat by lunchtime? Start drier, lift the roots and finish cold. Three habits from the chair at ${brandName}.`,
      hashtags: ['#blowdrytips', '#hairvolume', '#roundbrush', '#washday'],
    },
    {
      title: 'What to ask your stylist',
      hook: 'Stop asking for just a trim. Say this instead.',
      spareHooks: [
        'Ever left a salon pretending to love it?',
        'Three sentences will get you the cut you pictured.',
      ],
      steps: [
        'Medium shot in the chair: shake your head at the lens',
        'Close-up: show a length between finger and thumb',
        'Over the shoulder: scroll through two reference photos',
        'Medium shot: tie your hair up, then let it down',
      ],
      script: [
        '[Show your fingers] First, show me the length you want to keep, not the length you want gone.',
        '[Hold up the photos] Next, bring one photo you love and one you hate. The second tells me more.',
        '[Tie your hair up] Last, be honest about your mornings. If you have five minutes, I’ll cut for five minutes.',
        `Save this for your next visit to ${brandName}.`,
      ].join('\n\n'),
      caption: `Three things to tell your stylist so you leave with the cut you pictured. We ask all of them at ${brandName}.`,
      hashtags: ['#haircutadvice', '#salontips', '#hairconsultation'],
    },
  ]
}
