import type { ScenarioFactory } from './scenario';

export const createRecordingAidsScenarios: ScenarioFactory = () => ({});
