import type { Phone } from './phone';

export interface SeededAction {
  kind: string;
  payload: object;
  hasPhoto?: boolean;
  /** Overrides of the stored fields, such as `status`. */
  fields?: object;
}

/** Stores `actions` as the signed-in user's queue, and restarts the app. */
export async function seedQueue(phone: Phone, actions: SeededAction[]) {
  await phone.page.evaluate(async seededActions => {
    const { files, photos, storage } = window.fakeDevice;
    const userId = (await window.runtime).store.getState().session.user?.id;
    const storedActions = [];
    for (const [index, { kind, payload, hasPhoto, fields }] of seededActions.entries()) {
      const id = `seeded-${index}`;
      const photo = hasPhoto ? await photos.pickPhoto('camera') : null;
      if (photo?.status === 'picked') await files.saveDurableFile(photo.uri, `${id}.jpg`);
      storedActions.push({
        id,
        userId,
        kind,
        payload,
        status: 'pending',
        createdAt: new Date().toISOString(),
        attempts: 0,
        errorCode: null,
        isInDoubt: false,
        photoFileName: photo && `${id}.jpg`,
        photoUrl: null,
        ...fields,
      });
    }
    const queue = { version: '1', deliveryCount: '0', actions: JSON.stringify(storedActions) };
    await storage.setItem('persist:queue', JSON.stringify(queue));
  }, actions);
  await phone.launch();
  await phone.page.getByRole('tab', { name: 'More' }).waitFor();
}
