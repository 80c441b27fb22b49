export { toMp3, toWav } from './encode';
export { applause, hiss, mainsHum, talk } from './noises';
export { join, pan, silence, type Pcm } from './pcm';
export { strum } from './strum';
