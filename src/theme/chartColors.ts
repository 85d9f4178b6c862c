/** The fill of each stage's bars. The status colours are for text, and too dark for large areas. */
export const chartColors = {
  idea: '#F7B731',
  scripted: '#9470F2',
  scheduled: '#3B86F7',
  shot: '#FF7547',
  published: '#27B565',
} as const
