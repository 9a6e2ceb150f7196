export interface VoiceLink {
  peer: RTCPeerConnection;
  microphone: MediaStream;
}

/** Loaded on demand, as Expo Go lacks the module. A phone plays the far side by itself. */
export async function openVoiceLink(): Promise<VoiceLink> {
  const { mediaDevices, RTCPeerConnection } = await import('react-native-webrtc');
  const microphone = await mediaDevices.getUserMedia({ audio: true });
  return { peer: new RTCPeerConnection(), microphone } as unknown as VoiceLink;
}
