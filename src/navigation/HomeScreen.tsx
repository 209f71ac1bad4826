import { useState } from 'react';

import { PermissionGate } from '@/features/permission/PermissionGate';
import { PlannerScreen } from '@/features/planner/PlannerScreen';
import { useCalendars } from '@/shared/state/AppContext';

/** The gate stands in for the planner while access is missing, until the user chooses to go on without it. */
export function HomeScreen() {
  const hasAccess = useCalendars((state) => state.permission === 'granted');
  const [isGateSkipped, setGateSkipped] = useState(false);
  return hasAccess || isGateSkipped ? <PlannerScreen /> : <PermissionGate onSkip={() => setGateSkipped(true)} />;
}
