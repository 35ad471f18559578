import { create } from 'zustand';
import { localToday } from '../../domain/dates';
import { readConnection, watchReachability } from '../../services/supabase/connection/reachability';

const readDevice = () => ({ today: localToday(), ...readConnection() });

export const useDevice = create(readDevice);

export const useToday = () => useDevice((state) => state.today);

/** False with no network, and on one over which the server does not answer. */
export const useOnline = () => useDevice((state) => state.online);

/** A sentence for the screen while the server refuses the key in the settings; otherwise null. */
export const useKeyProblem = () => useDevice((state) => state.keyProblem);

export const rereadDevice = () => useDevice.setState(readDevice());

/** Keeps the connection's state current, and calls `onReturn` when failed calls should be repeated. */
export const watchConnection = (onReturn) =>
  watchReachability({ onChange: rereadDevice, onReturn });
