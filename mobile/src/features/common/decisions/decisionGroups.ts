/** In the order of how long each can wait: an agent stands at the counter for a credit request. */
export const DECISION_GROUPS = [
  { name: 'creditRequests', icon: 'card-outline', hue: 'brand' },
  { name: 'waiting', icon: 'checkmark-done-outline', hue: 'indigo' },
  { name: 'flagged', icon: 'flag-outline', hue: 'amber' },
] as const
