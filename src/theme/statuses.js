/** How a status looks. `tone` and `wash` are palette tokens. */
export const statuses = {
  have: {icon: 'check-circle', tone: 'have', wash: 'haveWash'},
  substitute: {icon: 'swap-horizontal', tone: 'substitute', wash: 'substituteWash'},
  missing: {icon: 'close-octagon-outline', tone: 'missing', wash: 'missingWash'},
  neutral: {icon: 'information-outline', tone: 'muted', wash: 'card'},
};
