import { getPackId } from '@/domain/content/pack';
import { listProfileGrades } from '@/domain/profile';
import { SUBJECTS, type Tier } from '@/domain/subjects';

import type { Stores } from './stores';

export type PlanAction = 'purchase' | 'restore';

function startFullPackDownloads({ downloads, profiles }: Stores): void {
  for (const grade of listProfileGrades(profiles.getState().profiles)) {
    for (const subject of SUBJECTS) {
      downloads.cancelDownload(getPackId(subject, grade, 'free'));
      void downloads.downloadPack(getPackId(subject, grade, 'full'));
    }
  }
}

/** Resolves to the new tier. The full tier starts the downloads for the family's grades. */
export async function changePlan(stores: Stores, action: PlanAction): Promise<Tier> {
  const { purchasePlan, restorePlan } = stores.entitlement;
  const tier = await (action === 'purchase' ? purchasePlan() : restorePlan());
  if (tier === 'full') startFullPackDownloads(stores);
  return tier;
}
