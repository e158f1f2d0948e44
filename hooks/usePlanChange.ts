import { useMutation } from '@tanstack/react-query';

import { BillingError } from '@/services/billing/billing';
import { changePlan, type PlanAction } from '@/stores/subscription';

import { useCooldown } from './useCooldown';
import { useStores } from './useStores';

const EXPECTED_DURATION_MS = 5_000;

type PlanOutcome = 'delayed' | 'activated' | 'notFound' | 'failed' | BillingError['code'];

interface PlanChange {
  pendingAction: PlanAction | null;
  outcome: PlanOutcome | null;
  startAction: (action: PlanAction) => void;
}

export function usePlanChange(): PlanChange {
  const stores = useStores();
  const mutation = useMutation({ mutationFn: (action: PlanAction) => changePlan(stores, action) });
  const { isCoolingDown, startCooldown } = useCooldown(EXPECTED_DURATION_MS);

  function getOutcome(): PlanOutcome | null {
    if (mutation.isSuccess) return mutation.data === 'full' ? 'activated' : 'notFound';
    if (mutation.isError)
      return mutation.error instanceof BillingError ? mutation.error.code : 'failed';
    return mutation.isPending && !isCoolingDown ? 'delayed' : null;
  }

  function startAction(action: PlanAction): void {
    startCooldown();
    mutation.mutate(action);
  }

  return {
    pendingAction: mutation.isPending ? mutation.variables : null,
    outcome: getOutcome(),
    startAction,
  };
}
