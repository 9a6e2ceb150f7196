import { isLive, type Line, type OwnCall } from '@contact-center/contract/calls';
import type { Page } from '@contact-center/contract/api';
import * as Haptics from 'expo-haptics';
import { create } from 'zustand';
import { api, newId } from '@/api/client';
import { ApiError, showError } from '@/api/errors';
import { useSession } from '@/api/session';
import { askForMicrophone } from '@/platform/microphone';
import { openAudio, type CallAudio } from './call-audio';
import { t } from './i18n';

interface Phone {
  /** The latest known of each call that the user has had a part in. */
  calls: Record<string, OwnCall>;
  /** The call whose audio is on this device. */
  audio?: { callId: string; link: CallAudio };
  /** Stays after the wrap-up's time is over, until the note is put away. */
  wrappingUpId?: string;
  isMicrophoneDenied: boolean;
}

export const usePhone = create<Phone>(() => ({ calls: {}, isMicrophoneDenied: false }));

const myId = () => useSession.getState().me?.id;

export const isRingingMe = (call: OwnCall) =>
  call.transferToId === myId() ||
  (call.state === 'ringing' && call.direction === 'in' && call.employeeId === myId());

export const isMine = (call: OwnCall) =>
  isLive(call) && call.employeeId === myId() && !isRingingMe(call);

export const partyOf = (call: Pick<OwnCall, 'customerName' | 'remoteNumber'>) =>
  call.customerName ?? (call.remoteNumber || t('withheld'));

export const buzz = () =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(() => undefined);

function dropAudio(): void {
  usePhone.getState().audio?.link.close();
  usePhone.setState({ audio: undefined });
}

function followAudio(): void {
  const { audio, calls } = usePhone.getState();
  if (!audio) return;
  const call = calls[audio.callId];
  if (!call || !isMine(call)) return dropAudio();
  audio.link.setMuted(call.muted);
  if (call.media?.type === 'answer')
    audio.link.accept(call.media.sdp).catch(() => showError(t('audioFailed')));
}

/** Takes in a call from the socket or from an answer, whichever is newer. */
export function learn(call: OwnCall): void {
  const { calls } = usePhone.getState();
  const known = calls[call.id];
  if (known && known.version >= call.version) return;
  usePhone.setState({ calls: { ...calls, [call.id]: call } });
  if (call.wrapUpUntil && !known?.wrapUpUntil && call.employeeId === myId())
    usePhone.setState({ wrappingUpId: call.id });
  if (known && isMine(known) && !isLive(call)) buzz();
  const { failure } = call;
  // After the call's sheet has gone, which would take its toast with it.
  if (failure && !known?.failure) setTimeout(() => showError(t(failure)), 200);
  followAudio();
}

/** After a lost connection: what the server no longer lists is over. */
export async function catchUp(): Promise<void> {
  const before = usePhone.getState().calls;
  const { items } = await api.get<Page<OwnCall>>('/calls/current');
  usePhone.setState(({ calls, wrappingUpId }) => {
    const stays = (call: OwnCall) =>
      call !== before[call.id] ||
      call.id === wrappingUpId ||
      items.some(({ id }) => id === call.id);
    return { calls: Object.fromEntries(Object.entries(calls).filter(([, call]) => stays(call))) };
  });
  items.forEach(learn);
  followAudio();
}

export function forgetCalls(): void {
  dropAudio();
  usePhone.setState({ calls: {}, wrappingUpId: undefined });
}

/** Asks for the microphone, opens the audio, and keeps it only if the server takes the call. */
async function withAudio(
  simulated: boolean,
  offer: string | undefined,
  send: (sdp?: string) => Promise<OwnCall>,
) {
  if (!(await askForMicrophone())) return usePhone.setState({ isMicrophoneDenied: true });
  const link = await openAudio(simulated).catch(() => {
    throw new ApiError(0, { code: 'audio_failed', message: t('audioFailed') });
  });
  try {
    const call = await send(await link.describe(offer));
    dropAudio();
    learn(call);
    usePhone.setState({ audio: { callId: call.id, link } });
    followAudio();
  } catch (error) {
    link.close();
    throw error;
  }
}

export const dial = (line: Line, number: string, customerId?: string) =>
  withAudio(line.simulated, undefined, (sdp) =>
    api.post('/calls', { clientId: newId(), lineId: line.id, number, customerId, sdp }),
  );

export const answer = ({ id, simulated, media }: OwnCall) =>
  withAudio(simulated, media?.sdp, (sdp) => api.post(`/calls/${id}/answer`, { sdp }));

export const rejoin = ({ id, simulated }: OwnCall) =>
  withAudio(simulated, undefined, (sdp) => api.post(`/calls/${id}/rejoin`, { sdp }));

export const hangUp = ({ id }: OwnCall) => api.post<OwnCall>(`/calls/${id}/hangup`).then(learn);
