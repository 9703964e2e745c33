import type { ScenarioFactory } from './scenario';

export const createConnectionsScenarios: ScenarioFactory = () => ({});
