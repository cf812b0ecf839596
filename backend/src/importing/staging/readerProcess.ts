import type { Upload } from '../reading/readFile';
import { Refusal } from '../reading/refusal';
import { type Parcel, parcelsOf } from './parcels';

/** The reply to each message. A message is a new file, or asks for the next parcel of the last one. */
export interface ReaderReply {
  parcel?: Parcel;
  refusal?: Refusal['problem'];
}

let parcels: AsyncGenerator<Parcel>;

process.on('message', async ({ upload }: { upload?: Upload }) => {
  if (upload) parcels = parcelsOf(upload);
  const reply: ReaderReply = await parcels.next().then(
    ({ value }) => ({ parcel: value }),
    (error: Error) => ({
      refusal: (error instanceof Refusal ? error : new Refusal('damaged', error.message)).problem,
    }),
  );
  process.send!(reply);
});
process.on('disconnect', () => process.exit());
