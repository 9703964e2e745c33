import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PADDLE_TYPE_ICONS } from '@/components/ui/Icon';
import { PADDLE_TYPE_MODIFIERS } from '@/domain/progress/personal-best-labels';
import type { PaddleType } from '@/domain/session/session';

/** Shown when there are no sessions, or none of the selected `type`. */
export function NoProgress({ type }: { type?: PaddleType }): ReactNode {
  return (
    <EmptyState
      icon={type ? PADDLE_TYPE_ICONS[type] : 'chart-bar'}
      title={type ? `No ${PADDLE_TYPE_MODIFIERS[type]} paddles yet` : 'Nothing to chart yet'}
      message="Record a paddle to see your totals and personal bests here."
    >
      <Button icon="play" label="Record a paddle" onPress={() => router.dismissTo('/record')} />
    </EmptyState>
  );
}
