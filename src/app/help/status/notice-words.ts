import type { Notice } from '../../../shared/contract/status';
import type { Translator } from '../../../shared/i18n/translator';

const AREAS_NAMED = 3;

/** A notice's services and its first areas, in words. Towns go before postcodes, which few people recognise. */
export function placesOf(
  { services, areas }: Notice,
  translator: Translator,
): { services: string; areas: string } {
  const towns = areas.filter((area) => !/^\d/.test(area));
  const named = towns.length > 0 ? towns : areas;
  return {
    services: services.map((kind) => translator.t(`services.kind.${kind}`)).join(', '),
    areas:
      named.slice(0, AREAS_NAMED).join(', ') + (named.length > AREAS_NAMED ? ' …' : '') ||
      translator.t('status.everywhere'),
  };
}
