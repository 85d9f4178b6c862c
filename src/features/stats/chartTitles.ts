export const CHART_TITLES = {
  weekly: 'Shots per week',
  funnel: 'From idea to published',
  monthly: 'AI cards per month',
  templates: 'Most-used templates',
} as const
