import type { CameraFacing } from '@/services/camera'

const PLANT = `
  <path d="M318 372c-26-16-34-44-28-66 20 12 30 38 28 66z" fill="#4C7052" />
  <path d="M320 372c-12-34-6-66 8-86 12 26 8 58-8 86z" fill="#5E8663" />
  <path d="M322 372c4-28 18-46 38-52 0 24-14 44-38 52z" fill="#3F6147" />
  <path d="M299 366h42l-6 38h-30z" fill="#E4D3BF" />
  <rect x="276" y="404" width="96" height="8" rx="3" fill="#5A4132" />`

const PRODUCTS = `
  <rect y="450" width="360" height="190" fill="#54402F" />
  <ellipse cx="168" cy="474" rx="112" ry="12" fill="#000000" opacity="0.22" />
  <rect x="86" y="326" width="22" height="26" rx="4" fill="#2A211C" />
  <rect x="68" y="348" width="58" height="124" rx="16" fill="#A85A2A" />
  <rect x="76" y="388" width="42" height="50" rx="5" fill="#F5EADB" />
  <path d="M158 290h34v9h-18v26h-16z" fill="#2A211C" />
  <rect x="134" y="320" width="64" height="156" rx="18" fill="#2F5560" />
  <circle cx="166" cy="398" r="19" fill="#F5EADB" />
  <rect x="206" y="430" width="62" height="44" rx="10" fill="#F0DCCB" />
  <rect x="204" y="418" width="66" height="18" rx="5" fill="#C9A04E" />`

interface SceneOptions {
  /** Unique among the scenes on the page. */
  id: string
  facing: CameraFacing
  isMouthOpen?: boolean
  viewBox?: string
}

/** The fake camera's image: a presenter from the front, a product shelf from the back. */
export function buildSceneSvg({
  id,
  facing,
  isMouthOpen = false,
  viewBox = '0 0 360 640',
}: SceneOptions): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" preserveAspectRatio="xMidYMid slice">
    <defs>
      <linearGradient id="${id}" x1="0" y1="0" x2="1" y2="1">
        <stop offset="0" stop-color="#C9AE92" />
        <stop offset="1" stop-color="#7A6252" />
      </linearGradient>
    </defs>
    <rect width="360" height="640" fill="url(#${id})" />
    <path d="M0 150l120 50v130L0 300zM0 316l120 28v130L0 466z" fill="#FFF1D6" opacity="0.2" />
    ${buildLamp(224, 104)}
    ${buildLamp(304, 150)}
    ${PLANT}
    ${facing === 'front' ? buildPresenter(isMouthOpen) : PRODUCTS}
  </svg>`
}

function buildLamp(x: number, y: number): string {
  return `
    <circle cx="${x}" cy="${y + 4}" r="46" fill="#FFE9BF" opacity="0.14" />
    <circle cx="${x}" cy="${y}" r="10" fill="#FFF1D6" />
    <rect x="${x - 1}" width="2" height="${y}" fill="#DCC7AE" />
    <path d="M${x - 30} ${y}a30 28 0 0 1 60 0z" fill="#DCC7AE" />`
}

function buildPresenter(isMouthOpen: boolean): string {
  return `
    <path d="M104 356c0-58 30-92 76-92s76 34 76 92c0 36 14 70 4 122H100c-10-52 4-86 4-122z" fill="#3B2620" />
    <path d="M24 640c4-104 38-158 126-174h60c88 16 122 70 126 174z" fill="#2F5560" />
    <path d="M157 412h46v42l14 14c-18 34-56 34-74 0l14-14z" fill="#C48B6A" />
    <ellipse cx="180" cy="362" rx="56" ry="70" fill="#DDA582" />
    <path d="M120 362c-6-54 22-80 60-80s66 26 60 80c-8-20-20-36-36-48-22 20-54 26-84 48z" fill="#3B2620" />
    <circle cx="146" cy="386" r="11" fill="#D9806C" opacity="0.35" />
    <circle cx="214" cy="386" r="11" fill="#D9806C" opacity="0.35" />
    <ellipse cx="158" cy="365" rx="4.5" ry="5.5" fill="#2A1A16" />
    <ellipse cx="202" cy="365" rx="4.5" ry="5.5" fill="#2A1A16" />
    <g fill="none" stroke-width="2.5" stroke-linecap="round">
      <path d="M148 352q10-6 20-1M192 351q10-5 20 1" stroke="#3B2620" />
      <path d="M174 386q6 5 12 0" stroke="#B97C5C" />
    </g>
    <path d="M163 399q17 4 34 0q-17 ${isMouthOpen ? 34 : 22}-34 0z" fill="#8E3B3B" />
    <path d="M167 401q13 2 26 0q-13 10-26 0z" fill="#FFFFFF" />
    <circle cx="124" cy="394" r="7" fill="none" stroke="#EBC26F" stroke-width="2.5" />
    <circle cx="236" cy="394" r="7" fill="none" stroke="#EBC26F" stroke-width="2.5" />`
}
