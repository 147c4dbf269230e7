import messageCircle from 'lucide-static/icons/message-circle.svg';
import phone from 'lucide-static/icons/phone.svg';
import receipt from 'lucide-static/icons/receipt.svg';
import smartphone from 'lucide-static/icons/smartphone.svg';
import tv from 'lucide-static/icons/tv.svg';
import userRound from 'lucide-static/icons/user-round.svg';
import wifi from 'lucide-static/icons/wifi.svg';
import type { FaqCategory } from '../../shared/contract/faqs';
import type { ForumCategory } from '../../shared/contract/forum';

const SERVICES = ['internet', 'tv', 'mobile', 'telephony'] as const;
/** These are listed only where the operator has written questions for them. */
export const ACCOUNT_CATEGORIES: readonly FaqCategory[] = ['billing', 'account'];
export const FAQ_CATEGORIES: readonly FaqCategory[] = [...SERVICES, ...ACCOUNT_CATEGORIES];
export const FORUM_CATEGORIES: readonly ForumCategory[] = [...SERVICES, 'general'];

export const CATEGORY_ICONS: Record<FaqCategory | ForumCategory, string> = {
  billing: receipt,
  account: userRound,
  internet: wifi,
  tv,
  mobile: smartphone,
  telephony: phone,
  general: messageCircle,
};
