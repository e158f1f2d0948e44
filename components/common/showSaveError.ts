import { i18n } from '@/locales/i18n';

import { showToast } from './Toast';

/** Reports a rejected write to the device storage. */
export function showSaveError(): void {
  showToast(i18n.t('states.saveFailed'), 'info');
}
