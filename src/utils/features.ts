import type { Feature } from '../shared/contract/operator';

/** A screen under one of these paths needs one of its features. */
const NEEDS: [path: RegExp, ...features: Feature[]][] = [
  [/^\/account\/autopay\b/, 'autopay'],
  [/^\/find\b/, 'shops', 'hotspots'],
  [/^\/find\/shops\b/, 'shops'],
  [/^\/find\/hotspots\b/, 'hotspots'],
  [/^\/tv\b/, 'tv'],
  [/^\/account\/connections\/[^/]+\/fix\b/, 'guidedCheck'],
  [/^\/account\/contract\b/, 'moving', 'cancelling'],
  [/^\/help\/status\/reports\/[^/]+\/visit\b/, 'engineerVisits'],
  [/^\/help\/forum\b/, 'forum'],
  [/^\/help\/contests\b/, 'contests'],
  [/^\/more\/usage\b/, 'usage'],
  [/^\/more\/news\b/, 'news'],
  [/^\/more\/mail\b/, 'mail'],
];

/** Whether the operator offers the screen at this path. Tabs, rows and the router all ask here. */
export function isOffered(path: string, features: Record<Feature, boolean>): boolean {
  return NEEDS.every(
    ([under, ...needed]) => !under.test(path) || needed.some((feature) => features[feature]),
  );
}
