import { useEffect, useRef, useState } from 'react';
import { forgetUnsavedForm, keepUnsavedForm } from './unsavedForms';

/** Keeps the form on the device for as long as it has unsaved changes, or until `forget()`. */
export function useUnsavedChanges(memberId, routeId, { subscribe, getValues }, saver) {
  const [hasChanges, setHasChanges] = useState(() => saver.isUnsaved(getValues()));
  const [isKept, setIsKept] = useState(true);
  const forgotten = useRef(false);

  useEffect(() => {
    function follow() {
      if (forgotten.current) return;
      const values = getValues();
      const changed = saver.isUnsaved(values);
      const { version, ownContent } = saver.state.getState();
      setHasChanges(changed);
      const written = changed
        ? keepUnsavedForm(memberId, routeId, { id: saver.id, version, ownContent, values })
        : forgetUnsavedForm(memberId, routeId);
      written.then(
        () => setIsKept(true),
        () => setIsKept(false),
      );
    }
    follow();
    const stops = [
      subscribe({ formState: { values: true }, callback: follow }),
      saver.state.subscribe(follow),
    ];
    return () => stops.forEach((stop) => stop());
  }, [memberId, routeId, subscribe, getValues, saver]);

  function forget() {
    forgotten.current = true;
    return forgetUnsavedForm(memberId, routeId);
  }

  return { hasChanges, isKept, forget };
}
