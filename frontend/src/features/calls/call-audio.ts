import { openVoiceLink } from '@/platform/webrtc';

/** This device's end of a call. The app speaks no SIP: it trades one offer and one answer. */
export interface CallAudio {
  /** An offer, or the answer to the one given. */
  describe(offer?: string): Promise<string | undefined>;
  accept(answer: string): Promise<void>;
  setMuted(muted: boolean): void;
  close(): void;
}

/** The local version, for simulated calls, which ring, connect and end with no sound. */
const silence: CallAudio = {
  describe: () => Promise.resolve(undefined),
  accept: () => Promise.resolve(),
  setMuted() {},
  close() {},
};

export async function openAudio(simulated: boolean): Promise<CallAudio> {
  if (simulated) return silence;
  const { peer, microphone } = await openVoiceLink();
  const tracks = microphone.getAudioTracks();
  for (const track of tracks) peer.addTrack(track, microphone);
  return {
    async describe(offer) {
      if (offer) await peer.setRemoteDescription({ type: 'offer', sdp: offer });
      // No candidates are gathered first: the server learns ours from our own checks.
      const description = await (offer ? peer.createAnswer() : peer.createOffer());
      await peer.setLocalDescription(description);
      return description.sdp;
    },
    async accept(sdp) {
      if (peer.signalingState === 'have-local-offer')
        await peer.setRemoteDescription({ type: 'answer', sdp });
    },
    setMuted: (muted) => tracks.forEach((track) => (track.enabled = !muted)),
    close() {
      tracks.forEach((track) => track.stop());
      peer.close();
    },
  };
}
