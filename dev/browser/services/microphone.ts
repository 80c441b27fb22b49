import type { MicrophonePermission } from '../../../src/services/recorder';

export function createMicrophone(): MicrophonePermission {
  return {
    // A page asks by opening the microphone.
    request: () =>
      navigator.mediaDevices.getUserMedia({ audio: true }).then(
        stream => {
          stream.getTracks().forEach(track => track.stop());
          return 'granted';
        },
        () => 'denied',
      ),
    // A page cannot open the browser's settings, so a second tab shows the way.
    async openSettings() {
      window.open('/microphone.html');
    },
  };
}
