import { listOf } from '../../src/shared/contract/common';
import { Hotspot, Shop } from '../../src/shared/contract/places';
import { listHotspots, listShops } from '../services/places/places';
import { DAY } from '../utils/durations';
import type { Routes } from './http/api';
import { sendPublic } from './http/send-encoded';

export const shopsRoutes: Routes = (api, context) => {
  api.get(
    '/v1/shops',
    { config: { access: 'public' }, schema: { summary: 'List all shops', response: { 200: listOf(Shop) } } },
    (_request, reply) => {
      const day = String(Math.floor(context.now().getTime() / DAY));
      return sendPublic(context, reply, { content: 'shops', variant: day }, () => listShops(context));
    },
  );
};

export const hotspotsRoutes: Routes = (api, context) => {
  api.get(
    '/v1/hotspots',
    {
      config: { access: 'public' },
      schema: { summary: 'List all Wi-Fi hotspots', response: { 200: listOf(Hotspot) } },
    },
    (_request, reply) => sendPublic(context, reply, { content: 'hotspots' }, () => listHotspots(context)),
  );
};
