import cloneDeep from 'lodash/cloneDeep';
import { getPhotoUris, listPhotoPaths } from '../../../src/domain/photos';
import { createDisk } from '../../fakes/disk';
import { createFakeJpeg, describeFakeJpeg } from '../../fakes/imageCodec';
import { clearFaults, launchStore, listPhotoFiles } from '../../support/testPhone';
import { createEmptyModel, projectNotebook } from './model';

/** The real store on a fake disk, beside the model of what it should hold. */
export async function createSession() {
  const disk = createDisk();
  let photoCount = 0;

  /** Throws for a photo record whose files are missing. */
  function readPixels(photoId) {
    const paths = Object.values(getPhotoUris(photoId));
    const [image, thumbnail] = paths.map((path) => describeFakeJpeg(disk.getDocument(path)).pixels);
    expect(thumbnail).toBe(image);
    return image;
  }

  const session = {
    disk,
    phone: await launchStore(disk),
    model: createEmptyModel(),
    undoModel: null,
    backup: null,
    /** The states that a restart may load: the last acknowledged one, and each later one. */
    allowedModels: [createEmptyModel()],

    project: () => projectNotebook(session.phone.getNotebook(), readPixels),

    readAllPixels: () => Object.fromEntries(session.phone.getNotebook().photos.map(({ id }) => [id, readPixels(id)])),

    /** Applies `change` to the model, and checks that the store in memory agrees. */
    changeModel(change, { isUndoable = false } = {}) {
      session.undoModel = isUndoable ? cloneDeep(session.model) : null;
      change(session.model);
      session.allowedModels.push(cloneDeep(session.model));
      expect(session.project()).toEqual(session.model);
    },

    acknowledge() {
      session.allowedModels = [cloneDeep(session.model)];
    },

    /** Resolves to { photo, pixels }, both null if the pick fails. */
    async pickPhoto() {
      const pixels = `photo ${(photoCount += 1)}`;
      session.phone.user.chooseImage = async () => createFakeJpeg({ pixels });
      const draft = { routeName: 'ShopForm', params: {}, values: {} };
      const photo = await session.phone.actions.pickPhoto('library', draft).catch(() => null);
      return { photo, pixels: photo && pixels };
    },

    /** Kills the process, relaunches on a healthy disk, and checks the invariants. */
    async restart() {
      jest.clearAllTimers();
      clearFaults(disk);
      session.phone = await launchStore(disk);
      const { status, notebook } = session.phone.store.getState();
      const shopIds = notebook.shops.map((shop) => shop.id);

      expect(status).toBe('ready');
      expect(session.allowedModels).toContainEqual(session.project());
      expect(notebook.orders.filter((order) => !shopIds.includes(order.shopId))).toEqual([]);
      expect(listPhotoFiles(disk)).toEqual(listPhotoPaths(notebook.photos).sort());

      session.model = session.project();
      session.undoModel = null;
      session.acknowledge();
    },
  };
  return session;
}
