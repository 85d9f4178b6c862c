import { normalizeSearchText } from '@/domain/searchText'

/** The comma-separated labels of each role, in the languages en, es, it, pt, de, fr and zh. */
const LABELS = {
  title: ['title, working title', 'título', 'titolo', 'titel', 'titre', '标题'],
  hook: [
    'hook, opening line, opener',
    'gancho',
    'gancio',
    'aufhänger',
    'accroche',
    '钩子, 开场钩子',
  ],
  /** A spoken section between the hook and the closing. */
  section: [
    'intro, introduction, opening, setup, context, problem, agitation, agitate, solution, body',
    'content, message, middle, story, build, build-up, value, benefits, proof, reveal, payoff',
    'main point, main points, key points, talking points, demo, explanation, twist, climax',
    'introducción, problema, solución, desarrollo, cuerpo, contenido principal',
    'introduzione, soluzione, sviluppo, corpo',
    'introdução, abertura, solução, desenvolvimento',
    'einleitung, hauptteil, lösung',
    'problème, corps, développement, contenu principal',
    '开场, 开头, 正文, 痛点, 产品卖点, 分镜脚本',
  ],
  closing: [
    'CTA, call to action, outro, closing, closing line, closer, conclusion, ending, wrap-up',
    'cierre, llamada a la acción, llamado a la acción',
    'chiusura, conclusione, invito all’azione',
    'encerramento, chamada para ação',
    'schluss, handlungsaufforderung',
    'appel à l’action',
    '行动号召, 结尾',
  ],
  speech: [
    'voiceover, VO, voice, voiceover script, spoken, speech, dialogue, narration, narrator, host',
    'speaker, presenter, creator, you, say, you say, what to say, what you say, to camera',
    'on camera, spoken line',
    'voz, voz en off, narración, narrador, locución, diálogo, qué decir',
    'voce, voce fuori campo, parlato, cosa dire',
    'fala, narração, locução, o que falar',
    'sprecher, sprecherin, sprechertext',
    'voix off',
    '口播, 口播文案, 台词, 旁白',
  ],
  /** A numbered beat, whose own text describes the shot. */
  scene: ['scene, clip', 'escena', 'scena', 'cena', 'szene', '镜号, 镜头, 场景'],
  shot: [
    'visual, visuals, visual cue, visual cues, B-roll, shot, shots, shot list, steps, action',
    'footage, camera, image, picture, what to film, what to show',
    'acción visual, elementos visuales, notas visuales, plano, toma, imagen, qué mostrar',
    'inquadratura, immagine, cosa mostrare',
    'imagem, o que mostrar',
    'bild, einstellung',
    'visuel',
    '画面, 画面内容, 画面描述, 景别',
  ],
  /** What the editor adds to a shot. It can follow another label in the same line. */
  overlay: [
    'on-screen text, on screen, text on screen, screen text, text overlay, overlay, overlay text',
    'on-screen caption, subtitle, subtitles, title card, end card, graphic, transition, text hook',
    'music, background music, song, sound, sound effect, sound effects, SFX, trending audio',
    'texto en pantalla, música, audio sugerido',
    'testo a schermo, testo in sovrimpressione',
    'texto na tela, transição, trilha sonora',
    'einblendung, texteinblendung, musik',
    'texte à l’écran, musique',
    '字幕, 音效, 音乐, 背景音乐, BGM',
  ],
  note: [
    'note, notes, production notes, filming notes, filming tips, editing tips, props, thumbnail',
    'length, duration, runtime, format, style, genre, angle, tone, mood, platform, target audience',
    'bonus tips, pro tips, posting tips, tips for filming, best time to post, cover text',
    'hooks, hook options, hook ideas, alternative hook, alternative hooks, alternate hooks',
    'notas, duración, tono, formato',
    'durata',
    'notas de direção, duração',
    'notizen, dauer, länge',
    'durée, ton',
    '时长, 备注',
  ],
  caption: [
    'caption, copy, post text',
    'copy para la publicación, pie de foto, texto del post',
    'didascalia',
    'legenda, legenda do post',
    'bildunterschrift',
    'légende',
    '发布文案',
  ],
  hashtags: ['hashtags, hashtag, tags', 'etiquetas', '标签, 话题, 话题标签'],
  time: [
    'time, timing, timestamp, timecode, seconds',
    'tiempo, segundos',
    'tempo, secondi',
    'zeit, sekunde, sekunden',
    'temps, secondes',
    '时间',
  ],
  /** A table column whose cells are row numbers or labels. */
  beat: ['no, number, beat, section, segment, part, element, field', 'sección, parte', '序号'],

  // The meaning of these labels depends on the text around them.
  script: ['script', 'guion', 'copione', 'roteiro', 'skript', '脚本'],
  video: ['video, reel, TikTok, short', '视频'],
  topic: ['topic, idea, concept, post, option', 'tema', 'thema', 'sujet, idée', '主题, 选题'],
  date: ['day, week, date', 'día, fecha', 'giorno, data', 'datum', 'jour', '日期'],
  end: ['end, close', 'ende'],
  audio: ['audio'],
  copy: ['文案'],
  words: ['text', 'texto', 'testo', 'texte'],
  description: ['description', 'descripción', 'descrizione', 'descrição', 'beschreibung'],
}

export type LabelRole = keyof typeof LABELS

/** Emoji that stand for a label. */
export const EMOJI_ROLES: Record<string, LabelRole> = {
  '🗣': 'speech',
  '🎙': 'speech',
  '🎤': 'speech',
  '🎥': 'shot',
  '📹': 'shot',
  '🎵': 'overlay',
  '🎶': 'overlay',
}

// These words do not change a label's role, as in "Suggested caption for Instagram".
const PLATFORM_PATTERN =
  /\b(?:(?:for|para|del?|d[ou]|per|pour|fur) )?(?:instagram|ig|tiktok|youtube|shorts?|reels?|video|post)\b|短?视频|抖音/g
const MODIFIER_PATTERN =
  /\b(?:the|your|main|full|final|optional|relevant|strong|recommended|sugg?e[sr]\w+|ideas?|options?|seconds?)\b|建议|推荐/g
const CONJUNCTION_PATTERN = /[&+]| and /
/** A pair of labels, such as "Visual hook" or "Opening hook", has the first of these roles. */
const COMPOUND_ROLES: LabelRole[] = ['note', 'overlay', 'shot', 'hook', 'closing', 'speech']

const ROLES_BY_KEY = new Map(
  Object.entries(LABELS).flatMap(([role, rows]) =>
    rows.flatMap((row) => row.split(',')).map((name) => [getLabelKey(name), role as LabelRole]),
  ),
)

/** Labels with equal keys differ only in case, accents, spacing, punctuation or number. */
export function getLabelKey(name: string): string {
  return normalizeSearchText(name).replace(/\P{L}|[一二三四五六七八九十]/gu, '')
}

/** "Visual / Angle" has the role of its first known part. In "Caption and tags" both must be known. */
export function findLabelRole(name: string): LabelRole | undefined {
  return normalizeSearchText(name)
    .split('/')
    .map((alternative) => alternative.split(CONJUNCTION_PATTERN).map(findSingleRole))
    .find((roles) => !roles.includes(undefined))?.[0]
}

function findSingleRole(name: string): LabelRole | undefined {
  const genericName = name.replace(PLATFORM_PATTERN, '')
  return (
    ROLES_BY_KEY.get(getLabelKey(name)) ??
    ROLES_BY_KEY.get(getLabelKey(genericName)) ??
    ROLES_BY_KEY.get(getLabelKey(genericName.replace(MODIFIER_PATTERN, ''))) ??
    findCompoundRole(name)
  )
}

function findCompoundRole(name: string): LabelRole | undefined {
  const words = name.trim().split(' ')
  if (words.length !== 2) return undefined
  const roles = words.map((word) => ROLES_BY_KEY.get(getLabelKey(word)))
  // "Closing time" is content.
  if (roles.includes(undefined) || roles.includes('time') || roles.includes('date'))
    return undefined
  return COMPOUND_ROLES.find((role) => roles.includes(role))
}
