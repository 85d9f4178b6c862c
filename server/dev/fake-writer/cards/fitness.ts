import type { GeneratedCard } from '../../../src/generation/card-schemas.js'

export function buildFitnessCards(brandName: string): GeneratedCard[] {
  return [
    {
      title: 'Fix your squat',
      hook: 'If squats feel awkward, check these three things first.',
      spareHooks: [
        'Do your heels lift when you squat?',
        'You’re not bad at squats. Your stance is.',
      ],
      steps: [
        'Full body from the side: do one rushed squat',
        'Floor-level close-up: set your feet and turn the toes out',
        'Full body from the front: track the knees over the toes',
        'Full body from the side: do three slow squats',
      ],
      script: [
        '[Point to your feet] One: your stance. Go a little wider and turn your toes out until it feels natural.',
        '[Squat slowly] Two: your knees. Let them follow your toes.',
        'Three: your speed. Count three on the way down, and keep your whole foot on the floor.',
        `[Stand tall] That’s how we teach it at ${brandName}. Save this for leg day.`,
      ].join('\n\n'),
      caption: `Stance, knees, speed: three checks for a squat that feels right. Stop if anything hurts, and ask us at ${brandName}.`,
      hashtags: ['#squatform', '#beginnerstrength', '#legdaytips', '#techniquefirst'],
    },
    {
      title: 'Your first visit',
      hook: 'Nervous about your first session? Here’s exactly what happens.',
      spareHooks: [
        'Nobody here is looking at you. I promise.',
        'In thirty seconds, you’ll know your way around.',
      ],
      steps: [
        'Wide shot from inside: walk through the front door',
        'Medium shot: wave and put your bag down',
        'Full body: show one easy warm-up move',
        'Close-up: pick up the lightest weight',
        'Medium shot on a bench: talk to the lens',
      ],
      script: [
        '[Walk in] You come through this door, and we say hello. That was the hardest part.',
        '[Warm up] We talk about what you want, then we move a little. There’s no test.',
        '[Pick up the weight] You start light, and you rest whenever you need to. Everyone here had a first day.',
        `Message ${brandName} and we’ll plan yours.`,
      ].join('\n\n'),
      caption: `No test and no audience. This is all that happens on a first visit to ${brandName}.`,
      hashtags: ['#gymbeginner', '#gymnerves', '#firstworkout'],
    },
    {
      title: 'The desk break',
      hook: 'Been sitting for hours? Stand up and do this with me.',
      spareHooks: [
        'Your chair is winning. Let’s fight back.',
        'Three moves, and your back will thank you.',
      ],
      steps: [
        'Wide shot: push the chair back and stand up',
        'Full body from the front: reach up and lean to each side',
        'Full body from the side: step back into a gentle lunge',
        'Medium shot: roll your shoulders and breathe out',
      ],
      script: [
        '[Reach up] Arms high. Lean left, and lean right. Keep breathing.',
        '[Step back] One foot behind you, hips forward, until you feel a gentle stretch. Now swap.',
        '[Roll your shoulders] Three big circles. Let them drop.',
        `That’s your break, from ${brandName}. Send it to someone who hasn’t moved since breakfast.`,
      ].join('\n\n'),
      caption: `Three moves you can do beside your desk, in whatever you’re wearing. Follow along with ${brandName}.`,
      hashtags: ['#deskstretch', '#mobilitybreak', '#officeworkout', '#movemore'],
    },
  ]
}
