import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PlaceClusters } from './place-clusters';

const WORLD: [number, number, number, number] = [-180, -90, 180, 90];
const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

it('puts every place in exactly one pin, whose count is right', () => {
  const near = fc.record({ lat: degrees(0.01), lng: degrees(0.01) });
  const anywhere = fc.record({ lat: degrees(80), lng: degrees(179) });
  const places = fc.array(fc.oneof(near, anywhere), { maxLength: 200, size: 'max' });
  const check = (all, zoom) => {
    const pins = new PlaceClusters(all, zoom).within(WORLD);
    for (const pin of pins) expect(pin.places()).toHaveLength(pin.count);
    const pinned = pins.flatMap((pin) => pin.places());
    expect(pinned).toHaveLength(all.length);
    expect(new Set(pinned).size).toBe(all.length);
  };
  fc.assert(fc.property(places, fc.integer({ min: 2, max: 17 }), check), { seed: 1 });
});

it('joins two cities from afar, and parts them up close', () => {
  const [berlin, potsdam] = [
    { lat: 52.52, lng: 13.405 },
    { lat: 52.39, lng: 13.065 },
  ];
  expect(new PlaceClusters([berlin, potsdam], 5).within(WORLD).map((pin) => pin.count)).toEqual([2]);
  const close = new PlaceClusters([berlin, potsdam], 12).within([13.3, 52.4, 13.5, 52.6]);
  expect(close.map((pin) => pin.places())).toEqual([[berlin]]);
});
