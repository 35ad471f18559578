import { create } from 'zustand';
import { localToday } from '../../domain/dates';
import { NetworkService } from '../../services/device/NetworkService';

const readDevice = () => ({ today: localToday(), online: NetworkService.isOnline() });

export const useDevice = create(readDevice);

export const useToday = () => useDevice((state) => state.today);
export const useOnline = () => useDevice((state) => state.online);
export const rereadDevice = () => useDevice.setState(readDevice());
