import '@expo/metro-runtime';

import { createElement } from 'react';

import { registerApp } from '@/register-app';
import type { Services } from '@/services/services';

import { createFakeServices } from './fakes/fake-services';
import { DevPanel } from './panel/DevPanel';
import { createAccountScenarios } from './scenarios/account-scenarios';
import { createConnectionsScenarios } from './scenarios/connections-scenarios';
import { createDeviceScenarios } from './scenarios/device-scenarios';
import { createLocationScenarios } from './scenarios/location-scenarios';
import { createRecordingAidsScenarios } from './scenarios/recording-aids-scenarios';
import { createSessionScenarios } from './scenarios/session-scenarios';
import { createTransferScenarios } from './scenarios/transfer-scenarios';
import { createWatchScenarios } from './scenarios/watch-scenarios';
import { createWeatherScenarios } from './scenarios/weather-scenarios';
import { simulationClock } from './simulation/simulation-state';

const fakes = createFakeServices(simulationClock);
const scenarios = [
  createDeviceScenarios,
  createLocationScenarios,
  createRecordingAidsScenarios,
  createSessionScenarios,
  createAccountScenarios,
  createWeatherScenarios,
  createConnectionsScenarios,
  createWatchScenarios,
  createTransferScenarios,
].map((createScenarios) => createScenarios(fakes));

const services: Services = { ...fakes };
for (const scenario of scenarios) Object.assign(services, scenario.services);

const sections = scenarios.map((scenario) => scenario.panel);
const runtime = registerApp(services, createElement(DevPanel, { sections }));

const wakelineDev = { runtime, fakes };
for (const scenario of scenarios) Object.assign(wakelineDev, scenario.testControls);
Object.assign(globalThis, { wakelineDev });
