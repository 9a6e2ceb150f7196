import { create } from 'zustand';

/** Whether the server can be reached, as the last request or the device's network showed. */
export const useOnline = create<boolean>(() => true);

export const setOnline = (online: boolean) => useOnline.setState(online, true);
