import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { SessionSource } from '@/domain/session/session';
import { SOURCE_LABELS } from '@/domain/session/session-labels';

const SOURCE_ICONS: Record<SessionSource, IconName> = {
  phone: 'cellphone',
  watch: 'watch-variant',
  import: 'file-import-outline',
};

export function SourceBadge({ source }: { source: SessionSource }): ReactNode {
  return <Badge icon={SOURCE_ICONS[source]} label={SOURCE_LABELS[source]} />;
}
