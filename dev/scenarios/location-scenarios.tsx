import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { Section } from '@/components/ui/Section';
import { expoLocationService } from '@/services/location/expo-location-adapter';

import { DevChoice } from '../panel/DevChoice';
import { createBrowserLocation } from '../simulation/browser-location';
import {
  advanceSimulation,
  createSwitchableLocation,
  startGpsSimulator,
} from '../simulation/gps-simulator';
import { simulationState, type SimulationState } from '../simulation/simulation-state';
import type { ScenarioFactory } from './scenario';

function setSimulation(changes: Partial<SimulationState>): void {
  simulationState.setState(changes);
}

function LocationPanel(): ReactNode {
  const state = useStore(simulationState);

  return (
    <Section title="Location">
      <DevChoice
        label="GPS source"
        values={['simulated', 'real']}
        value={state.gpsSource}
        onChange={(gpsSource) => setSimulation({ gpsSource })}
      />
      <DevChoice
        label="Simulation speed"
        values={[1, 10, 60]}
        value={state.speedFactor}
        onChange={(speedFactor) => setSimulation({ speedFactor })}
      />
      <DevChoice
        label="Permission"
        values={['undetermined', 'granted', 'denied', 'approximate', 'servicesOff']}
        value={state.access}
        onChange={(access) => setSimulation({ access })}
      />
      <DevChoice
        label="Signal"
        values={['good', 'weak', 'none']}
        value={state.signal}
        onChange={(signal) => setSimulation({ signal })}
      />
      <DevChoice
        label="Boat is moving"
        values={[true, false]}
        value={state.isBoatMoving}
        onChange={(isBoatMoving) => setSimulation({ isBoatMoving })}
      />
    </Section>
  );
}

export const createLocationScenarios: ScenarioFactory = ({ location }) => {
  startGpsSimulator(location);
  const realLocation = Platform.OS === 'web' ? createBrowserLocation() : expoLocationService;
  return {
    services: { location: createSwitchableLocation(location, realLocation) },
    panel: <LocationPanel />,
    testControls: {
      setSimulation,
      advanceSimulation: (durationSec: number) => advanceSimulation(location, durationSec),
    },
  };
};
