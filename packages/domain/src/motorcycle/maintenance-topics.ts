/** In display order. Stored service notes refer to these ids. */
export const TOPIC_IDS = [
  'oil',
  'tyres',
  'chain',
  'brakes',
  'battery',
  'spark_plug',
  'cvt_belt',
  'gear_oil',
  'air_filter',
] as const;
export type TopicId = (typeof TOPIC_IDS)[number];

export const SERVICE_INTERVALS: Record<TopicId, { distanceKm: number; monthCount: number }> = {
  oil: { distanceKm: 3000, monthCount: 3 },
  tyres: { distanceKm: 1000, monthCount: 1 },
  chain: { distanceKm: 1000, monthCount: 1 },
  brakes: { distanceKm: 4000, monthCount: 4 },
  battery: { distanceKm: 6000, monthCount: 6 },
  spark_plug: { distanceKm: 8000, monthCount: 8 },
  cvt_belt: { distanceKm: 8000, monthCount: 8 },
  gear_oil: { distanceKm: 8000, monthCount: 8 },
  air_filter: { distanceKm: 12_000, monthCount: 12 },
};
