import { HOST } from '../../dev/ports';
import { openFirestore } from '../../functions/src/store/documents';

/** The SDK retries a transaction that lost its locks only when told so in the hosted service's words. */
function rewordAsHosted(error) {
  error.message = error.message.replace(
    'Transaction is invalid or closed',
    'The referenced transaction has expired or is no longer valid',
  );
  throw error;
}

export function openEmulatedFirestore(app, port) {
  // The Admin SDK takes the emulator's address only from the environment.
  const usual = process.env.FIRESTORE_EMULATOR_HOST;
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${port}`;
  const db = openFirestore(app);
  process.env.FIRESTORE_EMULATOR_HOST = usual;

  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (work, options) =>
    runTransaction(
      transaction => work(transaction).catch(rewordAsHosted),
      options,
    );
  return db;
}
