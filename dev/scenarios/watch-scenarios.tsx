import type { ScenarioFactory } from './scenario';

export const createWatchScenarios: ScenarioFactory = () => ({});
