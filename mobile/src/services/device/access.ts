export type Access = 'granted' | 'denied' | 'undetermined'

/** `approximate` and `switched_off` are permitted, yet would leave a shift with no track. */
export type LocationAccess = Access | 'approximate' | 'switched_off'
