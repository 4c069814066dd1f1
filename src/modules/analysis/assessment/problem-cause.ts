/** The most likely origin of a problem. `bufferbloat` is delay that only a full link adds. */
export type ProblemCause =
  'wifi' | 'provider' | 'cellular' | 'bufferbloat' | 'distantServer' | 'localServer';
