import type { ScenarioFactory } from './scenario';

export const createTransferScenarios: ScenarioFactory = () => ({});
