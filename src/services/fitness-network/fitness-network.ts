export interface FitnessNetwork {}
