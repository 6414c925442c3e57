import { i18n } from '@/config/i18n';
import { services } from '@/services/device/services';

import { showToast } from './toast-store';

export function call(phoneNumber: string): void {
  services()
    .system.dial(phoneNumber)
    .catch(() => showToast(i18n.t('family.contacts.cannotCall', { phone: phoneNumber })));
}
