import type { ReactNode } from 'react';

import type { SegmentOption } from '@/components/ui/SegmentedControl';
import { SegmentedItem } from '@/components/ui/SegmentedItem';
import type { Settings } from '@/domain/settings';
import { useSetting } from '@/hooks/use-settings';

interface ChoiceSettingProps<Name extends keyof Settings> {
  name: Name;
  label: string;
  options: readonly SegmentOption<Settings[Name]>[];
}

export function ChoiceSetting<Name extends keyof Settings>({
  name,
  label,
  options,
}: ChoiceSettingProps<Name>): ReactNode {
  const [value, setValue] = useSetting(name);
  return <SegmentedItem label={label} options={options} value={value} onChange={setValue} />;
}
