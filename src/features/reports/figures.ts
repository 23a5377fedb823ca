export const FIGURE_STYLES = {
  revenue: {icon: 'cash-outline', tone: 'indigo'},
  jobsDone: {icon: 'checkmark-circle-outline', tone: 'success'},
  rating: {icon: 'star-outline', tone: 'warning'},
  onTime: {icon: 'time-outline', tone: 'info'},
  firstVisit: {icon: 'construct-outline', tone: 'purple'},
} as const;

export type FigureName = keyof typeof FIGURE_STYLES;
