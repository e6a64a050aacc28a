import cloneDeep from 'lodash/cloneDeep';
import { mergeNotebooks } from '../../../src/domain/merge';
import { ORDER_STATES, SORT_MODES } from '../../../src/domain/notebook';
import { findRecord } from '../../../src/domain/records';
import { restoreBackup, saveBackup } from '../../support/backups';
import { clearFaults, interruptAfter } from '../../support/testPhone';
import { createEmptyModel, createModelShop, listModelOrders, moveItem, projectNotebook, removeItem } from './model';

// Each command takes the session and `chooseValue`, which picks an element of an array, or undefined if it is empty.

const UNDOABLE = { isUndoable: true };

/** Keeps, removes or replaces the photo of `owner`, as a form does. */
async function choosePhoto(session, chooseValue, owner) {
  const choice = chooseValue(['keep', 'remove', 'pick', 'pick']);
  if (choice === 'pick') return session.pickPhoto();
  const photo = choice === 'keep' && session.phone.getNotebook().photos.find(({ ownerId }) => ownerId === owner?.id);
  return photo ? { photo, pixels: owner.photo } : { photo: null, pixels: null };
}

function chooseBatch(chooseValue) {
  return { contents: chooseValue([['miso'], ['味玉', 'rice']]), state: chooseValue(ORDER_STATES) };
}

function listAddedOrders(session, { contents }) {
  const addedOrders = session.phone.getNotebook().orders.slice(-contents.length);
  return contents.map((content, index) => ({ id: addedOrders[index].id, content, photo: null }));
}

function createShopCommand(command) {
  return (session, chooseValue) => {
    const shop = chooseValue(session.model.shops);
    return shop && command({ session, chooseValue, shop, actions: session.phone.actions });
  };
}

function createOrderCommand(command) {
  return (session, chooseValue) => {
    const entry = chooseValue(listModelOrders(session.model));
    return entry && command({ session, chooseValue, ...entry, actions: session.phone.actions });
  };
}

function moveToState({ shop, state, order }, newState) {
  if (newState === state) return;
  removeItem(shop[state], order);
  shop[newState].push(order);
}

export const EDIT_COMMANDS = {
  async addShop(session, chooseValue) {
    const { photo, pixels } = await choosePhoto(session, chooseValue);
    const batch = chooseBatch(chooseValue);
    const id = session.phone.actions.addShop({ name: 'こはく', reading: null, memo: '', photo, ...batch });
    const shop = createModelShop({ id, name: 'こはく', photo: pixels, [batch.state]: listAddedOrders(session, batch) });
    session.changeModel((model) => model.shops.push(shop));
  },

  updateShop: createShopCommand(async ({ session, chooseValue, shop, actions }) => {
    const { photo, pixels } = await choosePhoto(session, chooseValue, shop);
    const name = chooseValue(['Aoi', 'さくら']);
    actions.updateShop(shop.id, { name, reading: null, memo: '', photo });
    session.changeModel(() => Object.assign(shop, { name, photo: pixels }));
  }),

  deleteShop: createShopCommand(({ session, shop, actions }) => {
    actions.deleteShop(shop.id);
    session.changeModel((model) => removeItem(model.shops, shop));
  }),

  togglePin: createShopCommand(({ session, shop, actions }) => {
    actions.setShopPinned(shop.id, !shop.pinned);
    session.changeModel(() => (shop.pinned = !shop.pinned));
  }),

  moveShop: createShopCommand(({ session, chooseValue, shop, actions }) => {
    const toIndex = chooseValue([0, 1, 2]);
    actions.moveShop(shop.id, toIndex);
    session.changeModel((model) => moveItem(model.shops, shop, toIndex, (other) => other.pinned === shop.pinned));
  }),

  // A view neither ends an Undo nor is reverted by it.
  viewShop: createShopCommand(({ session, shop, actions }) => {
    const { undoModel } = session;
    actions.recordShopView(shop.id);
    session.changeModel(() => (shop.isViewed = true));
    session.undoModel = undoModel;
    if (undoModel) findRecord(undoModel.shops, shop.id).isViewed = true;
  }),

  setSortMode(session, chooseValue) {
    const sortMode = chooseValue(SORT_MODES);
    session.phone.actions.setSortMode(sortMode);
    session.changeModel((model) => (model.sortMode = sortMode));
  },

  addOrders: createShopCommand(({ session, chooseValue, shop, actions }) => {
    const batch = chooseBatch(chooseValue);
    actions.addOrders(shop.id, batch);
    session.changeModel(() => shop[batch.state].push(...listAddedOrders(session, batch)), UNDOABLE);
  }),

  updateOrder: createOrderCommand(async ({ session, chooseValue, actions, ...entry }) => {
    const { photo, pixels } = await choosePhoto(session, chooseValue, entry.order);
    const state = chooseValue(ORDER_STATES);
    actions.updateOrder(entry.order.id, { content: 'edited', state, memo: '', photo });
    session.changeModel(() => {
      Object.assign(entry.order, { content: 'edited', photo: pixels });
      moveToState(entry, state);
    }, UNDOABLE);
  }),

  changeOrderState: createOrderCommand(({ session, chooseValue, actions, ...entry }) => {
    const state = chooseValue(ORDER_STATES.filter((other) => other !== entry.state));
    actions.changeOrderState(entry.order.id, state);
    session.changeModel(() => moveToState(entry, state), UNDOABLE);
  }),

  deleteOrder: createOrderCommand(({ session, shop, state, order, actions }) => {
    actions.deleteOrder(order.id);
    session.changeModel(() => removeItem(shop[state], order), UNDOABLE);
  }),

  moveOrder: createOrderCommand(({ session, chooseValue, shop, state, order, actions }) => {
    const toIndex = chooseValue([0, 1, 2]);
    actions.moveOrder(order.id, toIndex);
    session.changeModel(() => moveItem(shop[state], order, toIndex));
  }),

  undo(session) {
    const { undoModel } = session;
    session.phone.actions.undoLastChange();
    session.changeModel((model) => Object.assign(model, undoModel));
  },

  expireUndo(session) {
    session.phone.actions.expireUndo();
    session.changeModel(() => {});
  },

  async cancelFormWithPhoto(session) {
    const { photo } = await session.pickPhoto();
    session.phone.actions.discardUnsavedPhoto(photo?.id);
  },
};

export const STORAGE_COMMANDS = {
  // Once the save timers have run, a change counts as acknowledged unless the failure notice is showing.
  async waitForSaves(session) {
    await jest.advanceTimersByTimeAsync(2500);
    if (!session.phone.store.getState().saveErrorCode) session.acknowledge();
  },

  retrySave: (session) => session.phone.actions.flushSaves(),

  async saveBackup(session) {
    const notebook = session.phone.getNotebook();
    const bytes = await saveBackup(session.phone).catch(() => null);
    if (bytes) session.backup = { bytes, notebook, pixelsById: session.readAllPixels() };
  },

  // The merge rules have their own tests, so the model takes the expected records from mergeNotebooks.
  async restoreBackup(session) {
    if (!session.backup) return;
    const pixelsById = { ...session.backup.pixelsById, ...session.readAllPixels() };
    const { notebook } = mergeNotebooks(session.phone.getNotebook(), session.backup.notebook, null);
    const restoredModel = projectNotebook(notebook, (photoId) => pixelsById[photoId]);
    session.allowedModels.push(cloneDeep(restoredModel));

    const error = await restoreBackup(session.phone, session.backup.bytes).catch((restoreError) => restoreError);
    if (error) return;
    session.changeModel((model) => Object.assign(model, restoredModel));
    session.acknowledge();
  },

  async deleteAllData(session) {
    const notebook = session.phone.getNotebook();
    session.allowedModels.push(createEmptyModel());
    await session.phone.actions.deleteAllData().catch(() => {});
    if (session.phone.getNotebook() === notebook) return;
    session.changeModel((model) => Object.assign(model, createEmptyModel()));
    session.acknowledge();
  },

  restart: (session) => session.restart(),
};

const STEP_NUMBERS = Array.from({ length: 16 }, (_, index) => index);

export const FAULT_COMMANDS = {
  /** Every file operation fails from a later step on, until a restart or a repair. */
  interruptLater: ({ disk }, chooseValue) => interruptAfter(disk, chooseValue(STEP_NUMBERS)),

  failOneOperation({ disk }, chooseValue) {
    let remainingCount = chooseValue(STEP_NUMBERS);
    disk.onOperation = (operation) => {
      if (operation !== 'read' && (remainingCount -= 1) === -1) throw new Error(`Injected ${operation} failure`);
    };
  },

  fillDisk: ({ disk }, chooseValue) => disk.limitFreeSpace(chooseValue([0, 1000, 3000, 7000])),
  repairDisk: ({ disk }) => clearFaults(disk),
};
