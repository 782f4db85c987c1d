import { updateTourDetails } from '../../src/store/thunks/tourThunks';
import { createEntry } from '../domain/guestEntries';
import { launchStore } from './launchStore';

/** Stores the archived tours "Fjord" and "Glacier", three photos and the running "Harbour". */
export async function launchSampleSeason(services) {
  const app = await launchStore(services);
  const guests = [createEntry('Åse "Mo" Lund', 'T1', 'Cabin 12'), createEntry('Jon')];
  app.startStop({ title: 'Fjord', place: 'Flåm', name: 'Pier', mode: 'identified', guests });
  app.scanCodes('T1', 'T1');
  app.excuseGuest('Jon');
  app.startNextStop();
  app.addLateJoiner();
  app.readCard('04A1B2C3');
  app.readCard('04A1B2C3');
  app.assignCode('T9', 'T1', ['T1']);
  app.markPresent('Jon');
  await app.addPhoto([255, 216, 0, 1]);
  await app.addPhoto([255, 216, 0, 2]);
  app.dispatch(updateTourDetails(app.getTourId(), { rating: 4, notes: "Calm, 5 o'clock ⛴" }));
  app.services.clock.advanceMinutes(90);
  app.finishTour();

  await app.archiveTour({ title: 'Glacier', photos: [[255, 216, 0, 3]] });

  app.startStop({ title: 'Harbour', direction: 'down', groupSize: 5 });
  app.tapCounter(3);
  app.services.clock.advanceMinutes(30);
  await app.flushWrites();
  return app;
}
