import type { CountEvent, Stop, Tour, TourChange, TourRecord, TourSummary } from './types';

export function createEmptyRecord(tour: Tour): TourRecord {
  return { tour, stops: [], eventsByStopId: {}, guests: [], photos: [] };
}

/** Returns `record` after `change`. Collections that `change` does not touch keep their identity. */
export function applyTourChange(record: TourRecord, change: TourChange): TourRecord {
  const stops = mergeEntities(record.stops, change.stops, change.removedStopIds);
  return {
    tour: change.tour ?? record.tour,
    stops,
    eventsByStopId: Object.fromEntries(
      stops.map(stop => [stop.id, mergeStopEvents(record, change, stop.id)]),
    ),
    guests: mergeEntities(record.guests, change.guests, change.removedGuestIds),
    photos: mergeEntities(record.photos, change.photos, change.removedPhotoIds),
  };
}

export function getStopEvents(record: TourRecord, stopId: string): CountEvent[] {
  return record.eventsByStopId[stopId] ?? [];
}

export function summarizeTour(tour: Tour, stops: Stop[]): TourSummary {
  const savedStops = stops.filter(stop => stop.savedAt !== null);
  return { tour, stopCount: stops.length, finalStop: savedStops.at(-1) ?? null };
}

function mergeStopEvents(record: TourRecord, change: TourChange, stopId: string): CountEvent[] {
  const isAtStop = (event: CountEvent) => event.stopId === stopId;
  return mergeEntities(
    getStopEvents(record, stopId),
    change.events?.filter(isAtStop),
    change.removedEvents?.filter(isAtStop).map(event => event.id),
  );
}

/** Updates existing entities in place and appends new ones. */
function mergeEntities<Entity extends { id: string }>(
  entities: Entity[],
  upserts: Entity[] = [],
  removedIds: string[] = [],
): Entity[] {
  if (upserts.length === 0 && removedIds.length === 0) {
    return entities;
  }
  const removedIdSet = new Set(removedIds);
  const pendingUpserts = new Map(upserts.map(entity => [entity.id, entity]));
  const merged: Entity[] = [];
  for (const entity of entities) {
    if (!removedIdSet.has(entity.id)) {
      merged.push(pendingUpserts.get(entity.id) ?? entity);
      pendingUpserts.delete(entity.id);
    }
  }
  return merged.concat([...pendingUpserts.values()]);
}
