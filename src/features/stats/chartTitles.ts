export const CHART_TITLES = {
  monthly: 'AI cards per month',
  funnel: 'From idea to published',
  weekly: 'Shots per week',
  templates: 'Most-used templates',
} as const
