export interface HealthWriter {}
