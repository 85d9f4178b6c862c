import type { Template } from '@/domain/templates/template'

export const FITNESS_TEMPLATES: readonly Template[] = [
  {
    id: 'fitness-form-fix',
    sector: 'fitness',
    name: 'Fix your form',
    description: 'One fault, one cue, a better rep.',
    exampleHook: 'If you feel squats in your lower back, watch this.',
    icon: 'check-circle',
    proOnly: false,
    promptSeed:
      'Fix one common form mistake in a popular exercise. Show the wrong rep and the right one, give one memorable cue, and say where to feel it.',
    outline: {
      hook: 'If you feel {exercise} in your {wrong place}, watch this.',
      steps: [
        'Side view, whole body in frame: the common fault',
        'Same angle: three good reps',
        'Close-up of the joint that changes',
        'You, to camera, repeating the cue',
      ],
      script: [
        '[Show the fault]',
        'Watch my {body part}: {what goes wrong}. That moves the work to the wrong place.',
        'Go lighter, and think: “{your cue}”.',
        '[Show three good reps]',
        'Now you should feel it in your {target muscle}.',
        'Film one set from the side and compare. If it hurts, stop and get it checked.',
      ].join('\n'),
      caption: 'One cue for a better {exercise}: “{your cue}”. Save it for your next session.',
      hashtags: ['#formcheck', '#techniquetips', '#strengthtraining'],
    },
  },
  {
    id: 'fitness-ten-minute-workout',
    sector: 'fitness',
    name: 'Just ten minutes',
    description: 'A workout to save and follow.',
    exampleHook: 'Ten minutes, three moves, and only a kitchen chair.',
    icon: 'watch',
    proOnly: true,
    promptSeed:
      'Write a ten-minute workout of three moves with little or no kit. Give the timings, one cue for each move, and an easier option.',
    outline: {
      hook: 'Ten minutes, three moves, and only {the kit}.',
      steps: [
        'You, starting a timer',
        'Move one, whole body in frame',
        'Move two, then its easier version',
        'Move three',
        'You, out of breath, to camera',
      ],
      script: [
        'Forty seconds on, twenty off. Warm up for a minute first.',
        'One: {move}. Think: “{your cue}”.',
        'Two: {move}. Too much today? {The easier version} counts.',
        'Three: {move}. Go slower than you want to.',
        '[Stop the timer]',
        'Three rounds and you’re done. Save it for the day you have no time.',
      ].join('\n'),
      caption:
        '1 minute to warm up, then 3 rounds of 40 seconds on, 20 off:\n1. {Move}\n2. {Move}\n3. {Move}',
      hashtags: ['#quickworkout', '#homeworkout', '#workoutideas'],
    },
  },
  {
    id: 'fitness-three-levels',
    sector: 'fitness',
    name: 'Three levels',
    description: 'One move, from beginner to strong.',
    exampleHook: 'Can’t do a single press-up yet? Start here.',
    icon: 'bar-chart',
    proOnly: true,
    promptSeed:
      'Show one exercise at three levels, from first attempt to advanced. Give a clear test for when to move up, and make level one feel like a win.',
    outline: {
      hook: 'Can’t do {the exercise} yet? Start here.',
      steps: [
        'Fix the phone in one spot for all three levels',
        'Level one, five slow reps',
        'Level two, five slow reps',
        'Level three, your best rep',
      ],
      script: [
        'Level one: {the easiest version}. This is real training, so stay until you can do {number} with control.',
        'Level two: {the middle version}. Remember: {the cue}.',
        'When you have {number} of those, you’re ready.',
        '[Show the full move]',
        'Level three. Which level are you on today?',
      ].join('\n'),
      caption:
        'Your route to a first {exercise}. Move up when you can do {number} clean reps, two sessions in a row.',
      hashtags: ['#beginnerfitness', '#progressions', '#getstronger'],
    },
  },
  {
    id: 'fitness-member-milestone',
    sector: 'fitness',
    name: 'A member’s win',
    description: 'Progress that isn’t about the scales.',
    exampleHook: 'Six months ago, this pull-up was impossible.',
    icon: 'award',
    proOnly: true,
    promptSeed:
      'Celebrate a member’s progress in strength, energy or confidence, not weight. Show day one, the routine and today. Leave gaps for the real details.',
    outline: {
      hook: '{Number} months ago, this was impossible.',
      steps: [
        'The milestone moment, with your member’s permission',
        'An early clip, or the weight that they started with',
        'An ordinary session',
        'Their reaction, in their own words',
      ],
      script: [
        'When {name} started, {what they couldn’t do}.',
        'There was no secret. {Number} sessions a week, even when {the real obstacle}.',
        'Around week {number}, nothing seemed to move. They came anyway.',
        '[Play the moment with its sound]',
        'And outside the gym? {What is easier now}.',
        'What would your milestone be?',
      ].join('\n'),
      caption:
        '{Name}’s first {milestone}, after {number} months of turning up. Shared with permission. Cheer them on below.',
      hashtags: ['#memberspotlight', '#nonscalevictory', '#fitnessjourney'],
    },
  },
  {
    id: 'fitness-myth-check',
    sector: 'fitness',
    name: 'Myth check',
    description: 'Swap a gym myth for what works.',
    exampleHook: 'You don’t need to train every day to get strong.',
    icon: 'x-circle',
    proOnly: true,
    promptSeed:
      'Correct one fitness myth that holds my clients back. Say what is true in it, what isn’t, and what to do this week. Make no medical claims.',
    outline: {
      hook: 'You don’t need to {the myth} to {the goal}.',
      steps: [
        'You, acting out the myth',
        'Stop, and walk up to the camera',
        'Showing what to do instead',
      ],
      script: [
        'There’s a little truth in it: {the true part}.',
        'But what matters far more is {what really works}.',
        '[Show it]',
        'So this week, swap {the myth} for {the specific alternative}, {number} times.',
        'It’s less dramatic, and you’ll still be doing it in six months. Which myth should I check next?',
      ].join('\n'),
      caption:
        'Myth: {the myth}. What works: {the alternative}. Send this to your training partner.',
      hashtags: ['#fitnessmyths', '#trainsmart', '#personaltrainer'],
    },
  },
  {
    id: 'fitness-first-class',
    sector: 'fitness',
    name: 'Your first class',
    description: 'Get a beginner through the door.',
    exampleHook: 'Nervous about your first class? Walk in with me.',
    icon: 'log-in',
    proOnly: true,
    promptSeed:
      'Walk a nervous beginner through their first visit, from the front door to the cool-down. Say what to bring, and what happens if they can’t keep up.',
    outline: {
      hook: 'Nervous about your first class? Walk in with me.',
      steps: [
        'The entrance from the street, in one walking shot',
        'Where to leave a bag',
        'The warm-up, with everyone’s permission',
        'People chatting afterwards',
      ],
      script: [
        'This is the door. It’s the hardest part.',
        'Come {number} minutes early, with water and {what else to bring}. {Who} will meet you here.',
        '[Show the room]',
        'We warm up together, then {the main part}. Every move has an easier version, and you can rest whenever you like.',
        'The next beginners’ class is {day and time}.',
      ].join('\n'),
      caption: 'Bring: {the list}. Experience needed: none. Next class: {day and time} at {place}.',
      hashtags: ['#firstclass', '#gymbeginner', '#groupfitness'],
    },
  },
]
