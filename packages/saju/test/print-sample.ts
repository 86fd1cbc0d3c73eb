import { sample } from './sample';

// The Hermes shell has `print` and no console.
(globalThis.print ?? console.log)(sample());
