import type { ScenarioFactory } from './scenario';

export const createAccountScenarios: ScenarioFactory = () => ({});
