import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampValue } from '@/domain/clamp';

import { IconButton } from './IconButton';
import { QuantityText } from './QuantityText';

const REPEAT_INTERVAL_MS = 90;

export interface StepperProps {
  /** Completes the buttons' accessible names: "Increase minimum cadence". */
  valueName: string;
  value: number;
  unit: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** A number between a minus and a plus button. Holding a button repeats it. */
export function Stepper({
  valueName,
  value,
  unit,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactNode {
  const [heldDelta, setHeldDelta] = useState(0);
  const addDelta = (delta: number): number => clampValue(value + delta, min, max);
  const repeatedValue = addDelta(heldDelta);

  useEffect(() => {
    if (repeatedValue === value) return;
    const timer = setTimeout(() => {
      // At a limit the held button becomes disabled, and may report no release.
      if (repeatedValue === min || repeatedValue === max) setHeldDelta(0);
      onChange(repeatedValue);
    }, REPEAT_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [repeatedValue, value, min, max, onChange]);

  const renderButton = (delta: number): ReactNode => (
    <IconButton
      isTinted
      tone="accent"
      icon={delta < 0 ? 'minus' : 'plus'}
      label={`${delta < 0 ? 'Decrease' : 'Increase'} ${valueName}`}
      aria-valuetext={`${value} ${unit}`}
      disabled={addDelta(delta) === value}
      onPress={() => onChange(addDelta(delta))}
      onLongPress={() => setHeldDelta(delta)}
      onPressOut={() => setHeldDelta(0)}
    />
  );

  return (
    <View style={styles.stepper}>
      {renderButton(-step)}
      <View style={styles.value}>
        <QuantityText value={String(value)} unit={unit} fontSize={26} />
      </View>
      {renderButton(step)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 78, alignItems: 'center' },
});
