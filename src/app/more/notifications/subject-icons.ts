import chartPie from 'lucide-static/icons/chart-pie.svg';
import clipboardList from 'lucide-static/icons/clipboard-list.svg';
import creditCard from 'lucide-static/icons/credit-card.svg';
import messagesSquare from 'lucide-static/icons/messages-square.svg';
import radioTower from 'lucide-static/icons/radio-tower.svg';
import receiptText from 'lucide-static/icons/receipt-text.svg';
import shieldCheck from 'lucide-static/icons/shield-check.svg';
import type { NotificationSubject } from '../../../shared/contract/notifications';

export const SUBJECT_ICONS: Record<NotificationSubject, string> = {
  bills: receiptText,
  payments: creditCard,
  data: chartPie,
  requests: clipboardList,
  outages: radioTower,
  forum: messagesSquare,
  security: shieldCheck,
};
