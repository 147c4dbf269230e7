import messageCircle from 'lucide-static/icons/message-circle.svg';
import phone from 'lucide-static/icons/phone.svg';
import smartphone from 'lucide-static/icons/smartphone.svg';
import tv from 'lucide-static/icons/tv.svg';
import wifi from 'lucide-static/icons/wifi.svg';
import type { FaqCategory } from '../../shared/contract/faqs';
import type { ForumCategory } from '../../shared/contract/forum';

export const FAQ_CATEGORIES: readonly FaqCategory[] = ['internet', 'tv', 'mobile', 'telephony'];
export const FORUM_CATEGORIES: readonly ForumCategory[] = [...FAQ_CATEGORIES, 'general'];

export const CATEGORY_ICONS: Record<ForumCategory, string> = {
  internet: wifi,
  tv,
  mobile: smartphone,
  telephony: phone,
  general: messageCircle,
};
