import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { PACE_UNIT_LABELS } from '@/domain/units';
import { TEMPERATURE_UNIT_LABELS, WIND_UNIT_LABELS } from '@/domain/weather/weather-units';

import { ChoiceSetting } from './ChoiceSetting';

const DISTANCE_OPTIONS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'mi' },
] as const;

const PACE_OPTIONS = (['perKm', 'perMi', 'per500m'] as const).map((value) => ({
  value,
  label: PACE_UNIT_LABELS[value],
}));

const WIND_OPTIONS = (['kmh', 'mph', 'knots', 'mps'] as const).map((value) => ({
  value,
  // "knots" does not fit one of four segments in a window that is 360 points wide.
  label: value === 'knots' ? 'kts' : WIND_UNIT_LABELS[value],
}));

const TEMPERATURE_OPTIONS = (['celsius', 'fahrenheit'] as const).map((value) => ({
  value,
  label: TEMPERATURE_UNIT_LABELS[value],
}));

export function UnitSettings(): ReactNode {
  return (
    <Section title="Units">
      <ListGroup>
        <ChoiceSetting name="distanceUnit" label="Distance" options={DISTANCE_OPTIONS} />
        <ChoiceSetting name="paceUnit" label="Pace" options={PACE_OPTIONS} />
        <ChoiceSetting name="windUnit" label="Wind" options={WIND_OPTIONS} />
        <ChoiceSetting name="temperatureUnit" label="Temperature" options={TEMPERATURE_OPTIONS} />
      </ListGroup>
    </Section>
  );
}
