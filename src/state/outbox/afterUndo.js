import { useToast } from '../app/toast';

/** Resolves once no toast offers an action, so that a message never takes the place of an Undo. */
export const afterUndo = () =>
  new Promise((resolve) => {
    if (!useToast.getState().toast?.action) return resolve();
    const stop = useToast.subscribe(({ toast }) => {
      if (toast?.action) return;
      stop();
      resolve(Promise.resolve().then(afterUndo)); // One Undo may hand over to the next.
    });
  });
