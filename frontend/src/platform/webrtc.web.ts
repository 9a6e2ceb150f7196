import type { VoiceLink } from './webrtc';

export async function openVoiceLink(): Promise<VoiceLink> {
  const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
  const peer = new RTCPeerConnection();
  const speaker = Object.assign(new Audio(), { autoplay: true });
  peer.addEventListener('track', ({ track }) => (speaker.srcObject = new MediaStream([track])));
  return { peer, microphone };
}
