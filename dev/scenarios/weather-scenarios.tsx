import type { ScenarioFactory } from './scenario';

export const createWeatherScenarios: ScenarioFactory = () => ({});
