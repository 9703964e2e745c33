import type { ScenarioFactory } from './scenario';

export const createSessionScenarios: ScenarioFactory = () => ({});
