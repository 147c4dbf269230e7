import core from './001-core';
import imports from './002-imports';
import places from './003-places';
import billing from './004-billing';
import orders from './005-orders';
import usage from './006-usage';
import tv from './007-tv';
import faqs from './008-faqs';
import forum from './009-forum';
import contests from './010-contests';
import status from './011-status';
import news from './012-news';
import mail from './013-mail';
import secondFactors from './014-second-factors';
import accounts from './015-accounts';
import ledger from './016-ledger';
import invoices from './017-invoices';
import instants from './018-instants';
import content from './019-content';
import servicesAndUsage from './023-services-and-usage';
import notifications from './020-notifications';
import conversations from './021-conversations';
import outages from './022-outages';
import staff from './024-staff';
import autopay from './025-autopay';
import households from './026-households';
import lines from './027-lines';
import repairs from './028-repairs';
import overview from './029-overview';

/** Applied in order, each once. A released migration is never edited: add another. */
export const MIGRATIONS: Record<string, string> = {
  '001-core': core,
  '002-imports': imports,
  '003-places': places,
  '004-billing': billing,
  '005-orders': orders,
  '006-usage': usage,
  '007-tv': tv,
  '008-faqs': faqs,
  '009-forum': forum,
  '010-contests': contests,
  '011-status': status,
  '012-news': news,
  '013-mail': mail,
  '014-second-factors': secondFactors,
  '015-accounts': accounts,
  '016-ledger': ledger,
  '017-invoices': invoices,
  '018-instants': instants,
  '019-content': content,
  '023-services-and-usage': servicesAndUsage,
  '020-notifications': notifications,
  '021-conversations': conversations,
  '022-outages': outages,
  '024-staff': staff,
  '025-autopay': autopay,
  '026-households': households,
  '027-lines': lines,
  '028-repairs': repairs,
  '029-overview': overview,
};
